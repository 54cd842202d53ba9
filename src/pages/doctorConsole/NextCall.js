import { useTranslation } from 'react-i18next';

import { roomState } from '../../../rules/teleconsults';
import { useAppointmentsInfiniteQuery } from '../../api/appointments';
import { usePolling } from '../../hooks/usePolling';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useFormat } from '../../localization/useFormat';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { MODE_ICONS } from '../../widgets/iconNames';
import { useIsOnline } from '../../widgets/useIsOnline';
import { useItems } from '../../widgets/useItems';

/** The call that needs the doctor most: one whose patient is waiting, else one not yet joined. */
export const NextCall = ({ now, isWaiting, onJoin }) => {
  const { t } = useTranslation('doctorConsole');
  const format = useFormat();
  const isOnline = useIsOnline();
  const query = useAppointmentsInfiniteQuery({ when: 'upcoming', kind: 'tele' }, usePolling());
  useRefreshOnReturn(query);

  const open = useItems(query)?.filter(each => roomState(each, now) === 'open');
  const call = open?.find(isWaiting) ?? open?.find(({ doctorJoinedAt }) => !doctorJoinedAt);
  if (!call) return null;

  return (
    <Callout
      aria-live="polite"
      tone={isWaiting(call) ? 'primary' : 'info'}
      icon={MODE_ICONS[call.mode]}
      title={call.member?.name ?? t('common:labels.patient')}
      text={t(isWaiting(call) ? 'next.waiting' : 'next.due', { time: format.time(call.start) })}
    >
      <Button
        kind="filled"
        label={t('teleconsult:join.label')}
        disabled={!isOnline}
        onPress={() => onJoin(call)}
      />
    </Callout>
  );
};
