import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStockInfiniteQuery } from '../../api/stock';
import { useSearch } from '../../hooks/useSearch';
import { useUser } from '../../hooks/useUser';
import { AppFrame } from '../../widgets/AppFrame';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { EmptyState } from '../../widgets/EmptyState';
import { SearchField } from '../../widgets/SearchField';
import { useIsTablet } from '../../widgets/useIsTablet';
import { MrpSheet } from './MrpSheet';
import { StockList } from './StockList';
import { StockTable } from './StockTable';

export const StockPage = () => {
  const { t } = useTranslation('medicines');
  const { partner } = useUser();
  const { search, q } = useSearch(t('stock.search'));
  const [available, setAvailable] = useState();
  const [pricing, setPricing] = useState(null);
  const query = useStockInfiniteQuery({ q, available });
  const Stock = useIsTablet() ? StockTable : StockList;

  const filters = [
    { value: undefined, label: t('common:all') },
    { value: true, label: t('inStock') },
    { value: false, label: t('stock.out') },
  ];

  return (
    <AppFrame
      title={t('stock.title')}
      subtitle={partner.name}
      toolbar={<SearchField {...search} />}
    >
      <Stock
        query={query}
        filter={
          <ChoiceBar
            label={t('stock.show')}
            options={filters}
            value={available}
            onChange={setAvailable}
          />
        }
        empty={<EmptyState icon="stock" title={t('stock.none')} text={t('stock.noneHint')} />}
        onPrice={setPricing}
      />
      {pricing && <MrpSheet row={pricing} onClose={() => setPricing(null)} />}
    </AppFrame>
  );
};
