import { useTranslation } from 'react-i18next';

import { muteKey, TOPIC_CHANNELS } from '../../../rules/notices';
import { useEditMeMutation } from '../../api/account';
import { useUser } from '../../hooks/useUser';
import { AppFrame } from '../../widgets/AppFrame';
import { Card } from '../../widgets/Card';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { ProblemCard } from '../../widgets/ProblemCard';
import { ToggleRow } from '../../widgets/Toggle';
import { useIsOnline } from '../../widgets/useIsOnline';

const CHANNEL_ICONS = { app: 'notices', sms: 'sms', email: 'email' };

export const NotificationChoicesPage = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const user = useUser();
  const isOnline = useIsOnline();
  const [editMe, { error, isLoading, originalArgs }] = useEditMeMutation();
  // A switch moves at once, and moves back if the save fails.
  const { muted } = isLoading ? originalArgs : user;

  const setOn = (key, isOn) =>
    editMe({ muted: isOn ? muted.filter(each => each !== key) : [...muted, key] });

  return (
    <AppFrame title={t('title')} footer={error && <ProblemCard problem={error} />}>
      <PageScroll>
        <Note icon="shield" text={t('discreet')} />
        {Object.entries(TOPIC_CHANNELS).map(([topic, channels]) => (
          <Card key={topic} isList title={t(`topics.${topic}`)}>
            {channels
              .filter(channel => channel !== 'email' || user.email)
              .map(channel => (
                <ToggleRow
                  key={channel}
                  icon={CHANNEL_ICONS[channel]}
                  title={t(`channels.${channel}`)}
                  aria-label={`${t(`topics.${topic}`)}: ${t(`channels.${channel}`)}`}
                  value={!muted.includes(muteKey(topic, channel))}
                  disabled={!isOnline}
                  onChange={isOn => setOn(muteKey(topic, channel), isOn)}
                />
              ))}
          </Card>
        ))}
      </PageScroll>
    </AppFrame>
  );
};
