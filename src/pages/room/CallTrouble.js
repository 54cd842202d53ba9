import { useTranslation } from 'react-i18next';

import { useFormat } from '../../localization/useFormat';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';

/** What can stop a call, and the ways on from each, best first. */
const TROUBLES = {
  camera_denied: { icon: 'videoOff', ways: ['audioOnly', 'settings', 'retry'] },
  microphone_denied: { icon: 'microphoneOff', ways: ['settings', 'retry'] },
  unavailable: { icon: 'videoOff', ways: ['audioOnly', 'retry'] },
  failed: { icon: 'offline', ways: ['retry', 'audioOnly'] },
  replaced: { icon: 'devices', ways: ['here'] },
  refused: { icon: 'lock', ways: ['retry', 'audioOnly'] },
};

export const isTrouble = ({ reason }) => reason in TROUBLES;

export const CallTrouble = ({ ending: { reason, problem }, onRetry, onAudioOnly }) => {
  const { t } = useTranslation('teleconsult');
  const format = useFormat();
  const { device } = useServices();
  const { icon, ways } = TROUBLES[reason];

  const buttons = {
    audioOnly: { icon: 'call', label: t('trouble.audioOnly'), onPress: onAudioOnly },
    settings: { icon: 'settings', label: t('common:openSettings'), onPress: device.openSettings },
    here: { icon: 'call', label: t('trouble.here'), onPress: onRetry },
    retry: { icon: 'retry', label: t('common:retry'), onPress: onRetry },
  };

  return (
    <EmptyState
      icon={icon}
      tone="warn"
      title={t(`trouble.${reason}.title`)}
      text={problem ? format.problem(problem) : t(`trouble.${reason}.text`)}
    >
      {ways
        .filter(way => buttons[way].onPress)
        .map((way, index) => (
          <Button key={way} kind={index === 0 ? 'filled' : 'outlined'} {...buttons[way]} />
        ))}
    </EmptyState>
  );
};
