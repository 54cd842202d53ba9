import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { after, msUntil, SECOND } from '../../../rules/time';
import { useFormat } from '../../localization/useFormat';
import { Button } from '../../widgets/Button';
import { Note } from '../../widgets/Note';
import { ProblemCard } from '../../widgets/ProblemCard';
import { useNow } from '../../widgets/useNow';
import { useCodeRequest } from './useCodeRequest';

/** Goes by the clock and not by ticks, which stop while the user is away reading their messages. */
const AfterWait = ({ seconds, children }) => {
  const { t } = useTranslation('signIn');
  const format = useFormat();
  const now = useNow(SECOND);
  const [until] = useState(after(now, seconds * SECOND));
  const left = Math.round(msUntil(until, now) / SECOND);

  if (left <= 0) return children;
  return <Note icon="waiting" text={t('code.wait', { time: format.duration(left) })} />;
};

export const Resend = ({ phone, waitSeconds, onSent }) => {
  const { t } = useTranslation('signIn');
  const { request, problem } = useCodeRequest();
  const [wait, setWait] = useState({ round: 0, seconds: waitSeconds });

  const resend = async () => {
    const seconds = await request(phone);
    if (!seconds) return;
    setWait({ round: wait.round + 1, seconds });
    onSent();
  };

  return (
    <AfterWait key={wait.round} seconds={wait.seconds}>
      <ProblemCard problem={problem} />
      <Button icon="retry" label={t('code.resend')} onPress={resend} />
    </AfterWait>
  );
};
