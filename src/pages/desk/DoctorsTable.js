import { useTranslation } from 'react-i18next';

import { useOwnDoctorsInfiniteQuery } from '../../api/partner';
import { useSearch } from '../../hooks/useSearch';
import { useFormat } from '../../localization/useFormat';
import { InitialsLeaf } from '../../widgets/Leaf';
import { PagedTable } from '../../widgets/PagedTable';
import { SearchField } from '../../widgets/SearchField';
import { TwoLines } from '../../widgets/TwoLines';
import { useIsTablet } from '../../widgets/useIsTablet';
import { NothingHere } from './NothingHere';

/** The desk's doctors by name, followed by the given columns. */
export const DoctorsTable = ({ columns, onSelect }) => {
  const { t } = useTranslation('desk');
  const format = useFormat();
  const { search, q } = useSearch(t('search.doctor'));
  const query = useOwnDoctorsInfiniteQuery({ q });
  const who = [
    useIsTablet() && { width: 40, cell: ({ name }) => <InitialsLeaf name={name} size={40} /> },
    {
      title: t('common:labels.doctor'),
      cell: ({ name, specialty }) => (
        <TwoLines title={name} subtitle={format.specialty(specialty)} />
      ),
    },
  ];

  return (
    <>
      <SearchField {...search} />
      <PagedTable
        query={query}
        columns={[...who, ...columns]}
        onSelect={onSelect}
        empty={<NothingHere list="doctors" icon="doctor" q={q} />}
      />
    </>
  );
};
