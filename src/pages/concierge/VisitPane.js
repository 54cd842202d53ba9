import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { nextTask } from '../../../rules/concierge';
import { takesDocuments } from '../../../rules/records';
import { useClaimVisitMutation, useMarkTaskMutation } from '../../api/concierge';
import { usePatientName } from '../../hooks/usePatientName';
import { useSubmit } from '../../hooks/useSubmit';
import { useUser } from '../../hooks/useUser';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { Strip } from '../../widgets/Card';
import { DetailPane } from '../../widgets/DetailPane';
import { Divided } from '../../widgets/Divided';
import { Note } from '../../widgets/Note';
import { ProblemCard } from '../../widgets/ProblemCard';
import { useIsOnline } from '../../widgets/useIsOnline';
import { ProgressTag } from './ProgressTag';
import { TaskRow } from './TaskRow';
import { VisitFacts } from './VisitFacts';

export const VisitPane = ({ visit, now, onChanged, onClose }) => {
  const { t } = useTranslation('concierge');
  const nameOf = usePatientName();
  const { navigate } = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const claim = useSubmit(useClaimVisitMutation());
  const mark = useSubmit(useMarkTaskMutation());
  const isQueued = Boolean(nextTask(visit)) && nextTask(visit).agentId !== user.id;

  const take = async () => onChanged((await claim.submit({ id: visit.id })).data ?? visit);

  // The tick shows at once, and goes back if the server refuses.
  const tick = async (task, status) => {
    const ticked = { ...task, status, doneAt: now };
    onChanged({ ...visit, tasks: visit.tasks.map(each => (each === task ? ticked : each)) });
    onChanged((await mark.submit({ id: task.id, status })).data ?? visit);
  };

  const action = isQueued
    ? { kind: 'filled', label: t('take'), onPress: take }
    : {
        icon: 'attach',
        label: t('attachBill'),
        onPress: () => navigate(SCREENS.attachDocument, { appointmentId: visit.id, type: 'bill' }),
      };
  const footer = (
    <>
      <ProblemCard problem={claim.problem ?? mark.problem} />
      {isQueued || takesDocuments(visit) ? (
        <Button disabled={!isOnline} {...action} />
      ) : (
        <Note text={t('noBill')} />
      )}
    </>
  );

  return (
    <DetailPane
      title={nameOf(visit.patientName, visit.contactPhone)}
      tag={<ProgressTag visit={visit} now={now} />}
      meta={t(`kinds.${visit.kind}`)}
      footer={footer}
      onClose={onClose}
    >
      <VisitFacts visit={visit} now={now} />
      <Strip title={t('tasks.title')} meta={t(isQueued ? 'tasks.takeFirst' : 'tasks.tick')} />
      <Divided>
        {visit.tasks.map(task => (
          <TaskRow
            key={task.id}
            task={task}
            visit={visit}
            now={now}
            disabled={!isOnline || mark.isBusy || task.agentId !== user.id}
            onChange={status => tick(task, status)}
          />
        ))}
      </Divided>
    </DetailPane>
  );
};
