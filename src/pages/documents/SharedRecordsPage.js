import { useTranslation } from 'react-i18next';

import { useSharesInfiniteQuery } from '../../api/shares';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useSearch } from '../../hooks/useSearch';
import { useFormat } from '../../localization/useFormat';
import { SCREENS } from '../../screenNames';
import { AppFrame } from '../../widgets/AppFrame';
import { Card } from '../../widgets/Card';
import { EmptyState } from '../../widgets/EmptyState';
import { Note } from '../../widgets/Note';
import { PagedList } from '../../widgets/PagedList';
import { RecordRow } from '../../widgets/RecordRow';
import { SearchField } from '../../widgets/SearchField';
import { useItems } from '../../widgets/useItems';
import { usePatientLabel } from './usePatientLabel';

const patientsOf = shares => [
  ...new Map(shares.map(({ patient }) => [patient.id, patient])).values(),
];

/** A doctor's live shares, in a card for each patient. */
export const SharedRecordsPage = ({ navigation }) => {
  const { t } = useTranslation('records');
  const format = useFormat();
  const labelOf = usePatientLabel();
  const { search, q } = useSearch(t('shared.search'));
  const query = useSharesInfiniteQuery({ q, limit: 100 }, usePolling());
  const shares = useItems(query) ?? [];
  useRefreshOnReturn(query);

  const cardOf = patient => (
    <Card isList title={labelOf(patient)} meta={patient.sex && t(`common:sexes.${patient.sex}`)}>
      {shares
        .filter(share => share.patient.id === patient.id)
        .map(({ id, recordId, record, expiresAt }) => (
          <RecordRow
            key={id}
            record={record}
            onPress={() => navigation.navigate(SCREENS.document, { recordId })}
          >
            <Note
              icon="clock"
              color="info"
              text={t('shared.till', { date: format.dayMonth(expiresAt) })}
            />
          </RecordRow>
        ))}
    </Card>
  );

  return (
    <AppFrame title={t('shared.title')} toolbar={<SearchField {...search} />}>
      <PagedList
        query={query}
        data={patientsOf(shares)}
        renderItem={cardOf}
        empty={
          q ? (
            <EmptyState
              icon="search"
              tone="neutral"
              title={t('noMatch.title')}
              text={t('shared.noMatch')}
            />
          ) : (
            <EmptyState art="records" title={t('shared.emptyTitle')} text={t('shared.emptyText')} />
          )
        }
      />
    </AppFrame>
  );
};
