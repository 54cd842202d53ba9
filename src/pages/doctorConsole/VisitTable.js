import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { dotted } from '../../utilities/dotted';
import { EmptyState } from '../../widgets/EmptyState';
import { PagedTable } from '../../widgets/PagedTable';
import { Meta, Text } from '../../widgets/Text';
import { TimeCell } from '../../widgets/TimeCell';
import { useIsTablet } from '../../widgets/useIsTablet';
import { VisitStatus } from './VisitStatus';

/** On a phone, the time and the kind of visit go under the patient's name. */
export const VisitTable = ({ period, now, isWaiting, ...table }) => {
  const { t } = useTranslation('doctorConsole');
  const format = useFormat();
  const isTablet = useIsTablet();

  const timeOf = ({ start }) =>
    period === 'today' ? format.time(start) : format.moment(start, now);
  const modeOf = ({ mode }) => t(`appointments:modes.${mode}`);
  const patientOf = visit => (
    <>
      <Text bold>
        {visit.member?.name ? format.nameAndAge(visit.member, now) : t('common:labels.patient')}
      </Text>
      {isTablet ? (
        <Meta numberOfLines={1}>{visit.reason}</Meta>
      ) : (
        <Meta>{dotted(timeOf(visit), modeOf(visit))}</Meta>
      )}
    </>
  );

  const columns = [
    isTablet && {
      title: t('common:labels.time'),
      width: 96,
      cell: ({ start }) => <TimeCell when={start} now={now} />,
    },
    { title: t('common:labels.patient'), cell: patientOf },
    isTablet && { title: t('columns.kind'), width: 92, cell: modeOf },
    {
      title: t('common:labels.status'),
      width: 112,
      cell: visit => <VisitStatus status={visit.status} isWaiting={isWaiting(visit)} />,
    },
  ];
  const empty = <EmptyState icon="bookings" title={t(`none.${period}`)} text={t('none.text')} />;
  return <PagedTable columns={columns} empty={empty} {...table} />;
};
