import { useTranslation } from 'react-i18next';

import { roomOpensAt, roomState } from '../../rules/teleconsults';
import { HOUR, msUntil, SECOND } from '../../rules/time';
import { useFormat } from '../localization/useFormat';
import { Button } from './Button';
import { MODE_ICONS } from './iconNames';
import { Stack } from './Layout';
import { Note } from './Note';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';

/** The way into a teleconsult, counting down until its room opens. It is gone once the room closes. */
export const JoinButton = ({ appointment, kind = 'filled', onJoin }) => {
  const { t } = useTranslation('teleconsult', { keyPrefix: 'join' });
  const format = useFormat();
  const isOnline = useIsOnline();
  const now = useNow(SECOND);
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
        icon={MODE_ICONS[appointment.mode]}
        label={t('label')}
        disabled={state === 'early' || !isOnline}
        onPress={onJoin}
      />
      {state === 'early' && <Note isCentred icon="clock" text={opening} />}
    </Stack>
  );
};
