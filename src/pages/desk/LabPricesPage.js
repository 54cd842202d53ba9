import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnLabPricesInfiniteQuery } from '../../api/partner';
import { useOfferSwitch } from '../../hooks/useOfferSwitch';
import { useSearch } from '../../hooks/useSearch';
import { Callout } from '../../widgets/Callout';
import { ListTools } from '../../widgets/ListTools';
import { OfferSwitch } from '../../widgets/OfferSwitch';
import { PagedTable } from '../../widgets/PagedTable';
import { LabPriceSheet } from './LabPriceSheet';
import { NothingHere } from './NothingHere';
import { TablePage } from './TablePage';
import { useLabPriceColumns } from './useLabPriceColumns';

const LISTS = ['listed', 'unlisted'];

export const LabPricesPage = () => {
  const { t } = useTranslation('desk');
  const offerSwitch = useOfferSwitch();
  const [list, setList] = useState('listed');
  const [test, setTest] = useState(null);
  const { search, q } = useSearch(t('search.test'));
  const query = useOwnLabPricesInfiniteQuery({ listed: list === 'listed', q });
  const columns = useLabPriceColumns();
  const options = LISTS.map(value => ({ value, label: t(`prices.lists.${value}`) }));

  return (
    <TablePage>
      {offerSwitch.partner?.accredited === false && (
        <Callout tone="warn" icon="warning" text={t('prices.notAccredited')} />
      )}
      <OfferSwitch {...offerSwitch} />
      <ListTools
        filter={{ label: t('prices.lists.label'), options, value: list, onChange: setList }}
        search={search}
      />
      <PagedTable
        query={query}
        columns={columns}
        onSelect={setTest}
        empty={<NothingHere list={list} icon="lab" q={q} />}
      />
      {test && <LabPriceSheet test={test} onClose={() => setTest(null)} />}
    </TablePage>
  );
};
