import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { roomOpensAt, roomState } from '../../rules/teleconsults';
import { HOUR, msUntil, SECOND } from '../../rules/time';
import { useFormat } from '../localization/useFormat';
import { Button } from './Button';
import { ConnectionContext } from './frameContexts';
import { Stack } from './Layout';
import { Note } from './Note';

/** The way into a teleconsult, counting down by `now` until its room opens. Otherwise it draws nothing. */
export const JoinButton = ({ appointment, now, kind = 'filled', onJoin }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'join' });
  const format = useFormat();
  const { isOnline } = use(ConnectionContext);
  const state = roomState(appointment, now);
  if (state === 'closed') return null;

  const opensAt = roomOpensAt(appointment);
  const wait = msUntil(opensAt, now);
  const opening =
    wait < HOUR
      ? t('opensIn', { time: format.duration(Math.ceil(wait / SECOND)) })
      : t('opensAt', { moment: format.moment(opensAt, now) });

  return (
    <Stack gap="small">
      <Button
        kind={kind}
        icon={appointment.mode === 'audio' ? 'call' : 'video'}
        label={t('label')}
        disabled={state === 'early' || !isOnline}
        onPress={onJoin}
      />
      {state === 'early' && <Note isCentred icon="clock" text={opening} />}
    </Stack>
  );
};
