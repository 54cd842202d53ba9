import { useTranslation } from 'react-i18next';

import { nextTask, taskDueAt } from '../../../rules/concierge';
import { usePatientName } from '../../hooks/usePatientName';
import { useFormat } from '../../localization/useFormat';
import { Meta } from '../../widgets/Text';
import { TimeCell } from '../../widgets/TimeCell';
import { TwoLines } from '../../widgets/TwoLines';
import { useIsTablet } from '../../widgets/useIsTablet';
import { ProgressTag } from './ProgressTag';

/** When the next task is due or, with none left, when the visit was. */
const dueAt = visit => (nextTask(visit) ? taskDueAt(nextTask(visit), visit) : visit.start);

export const useVisitColumns = now => {
  const { t } = useTranslation('concierge');
  const format = useFormat();
  const nameOf = usePatientName();
  const isTablet = useIsTablet();

  return [
    isTablet && {
      title: t('columns.due'),
      width: 96,
      cell: visit => <TimeCell when={dueAt(visit)} now={now} />,
    },
    {
      title: t('columns.visit'),
      cell: visit => (
        <>
          <TwoLines
            title={nameOf(visit.patientName, visit.contactPhone)}
            subtitle={visit.partner.name}
          />
          {!isTablet && <Meta color="ink">{format.moment(dueAt(visit), now)}</Meta>}
        </>
      ),
    },
    {
      title: t('columns.next'),
      width: 120,
      cell: visit => (
        <>
          <ProgressTag visit={visit} now={now} />
          <Meta>{nextTask(visit) && t(`tasks.${nextTask(visit).type}.title`)}</Meta>
        </>
      ),
    },
  ];
};
