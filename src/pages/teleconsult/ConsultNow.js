import { useTranslation } from 'react-i18next';

import { useDoctorsInfiniteQuery } from '../../api/doctors';
import { usePolling } from '../../hooks/usePolling';
import { formatRupees } from '../../localization/formatRupees';
import { useFormat } from '../../localization/useFormat';
import { Button } from '../../widgets/Button';
import { Card } from '../../widgets/Card';
import { InitialsLeaf, Leaf } from '../../widgets/Leaf';
import { Row } from '../../widgets/Row';
import { StatusTag } from '../../widgets/StatusTag';
import { Text } from '../../widgets/Text';
import { useIsOnline } from '../../widgets/useIsOnline';
import { useItems } from '../../widgets/useItems';

const AT_A_TIME = 3;

/** The doctors who can take a call this minute. Offline, nobody can be promised. */
export const ConsultNow = ({ specialty, onPick }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'now' });
  const format = useFormat();
  const isOnline = useIsOnline();
  const query = useDoctorsInfiniteQuery(
    { mode: 'tele', specialty, availableNow: true, limit: AT_A_TIME },
    usePolling()
  );
  const doctors = useItems(query);
  if (!doctors || !isOnline) return null;

  return (
    <Card
      isList
      title={t('title')}
      meta={doctors.length > 0 && <StatusTag tone="success" icon="instant" label={t('soon')} />}
    >
      {doctors.map(doctor => (
        <Row
          key={doctor.id}
          leading={<InitialsLeaf name={doctor.name} tone="success" />}
          title={doctor.name}
          subtitle={format.specialty(doctor.specialty)}
          trailing={<Text variant="h3">{formatRupees(doctor.teleFeePaise)}</Text>}
          onPress={() => onPick(doctor)}
        />
      ))}
      {doctors.length === 0 && (
        <Row
          leading={<Leaf icon="waiting" tone="neutral" />}
          title={t('nobody')}
          subtitle={t('nobodyHint')}
        />
      )}
      {query.hasNextPage && <Button kind="link" label={t('more')} onPress={query.fetchNextPage} />}
    </Card>
  );
};
