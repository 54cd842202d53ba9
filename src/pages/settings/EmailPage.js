import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE, MAX_EMAIL_LENGTH } from '../../../rules/accounts';
import { readEmail } from '../../../rules/typed';
import {
  useConfirmEmailMutation,
  useForgetEmailMutation,
  useSendEmailCodeMutation,
} from '../../api/account';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../localization/useFormat';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { Card } from '../../widgets/Card';
import { CodeCells } from '../../widgets/CodeCells';
import { Field } from '../../widgets/Field';
import { PageScroll } from '../../widgets/PageScroll';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Sheet } from '../../widgets/Sheet';
import { Text } from '../../widgets/Text';
import { useForm } from '../../widgets/useForm';

const CodeSheet = ({ email, onConfirmed, onClose }) => {
  const { t } = useTranslation('settings', { keyPrefix: 'email' });
  const [confirmEmail, { error }] = useConfirmEmailMutation();
  const [code, setCode] = useState('');

  const type = async typed => {
    setCode(typed);
    if (typed.length < CODE.digits) return;
    if ((await confirmEmail({ email, code: typed })).data) onConfirmed();
    else setCode('');
  };

  return (
    <Sheet title={t('enterCode')} onClose={onClose}>
      <Text>{t('sentTo', { email })}</Text>
      <CodeCells label={t('enterCode')} value={code} onChange={type} />
      <ProblemCard problem={error} />
    </Sheet>
  );
};

export const EmailPage = () => {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const { email } = useUser();
  const [sendCode, sending] = useSendEmailCodeMutation();
  const [forgetEmail, forgetting] = useForgetEmailMutation();
  const [sentTo, setSentTo] = useState(null);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const form = useForm({ typed: '' }, ({ typed }) => ({
    typed: !readEmail(typed) && format.problem({ code: 'bad_email' }),
  }));

  const send = () =>
    form.submit(async ({ typed }) => {
      const address = readEmail(typed);
      const { error } = await sendCode({ email: address });
      // The code that was just sent there still works, if its sheet was closed by mistake.
      if (error && !(error.code === 'code_too_soon' && address === sentTo)) return;
      sending.reset();
      setSentTo(address);
      setIsEnteringCode(true);
    });
  const finish = () => {
    setIsEnteringCode(false);
    form.reset();
  };

  return (
    <AppFrame
      title={t('email.title')}
      footer={<Button kind="filled" label={t('email.send')} onPress={send} />}
    >
      <PageScroll>
        {email ? (
          <Callout tone="success" icon="success" title={t('email.confirmed')} text={email}>
            <Button kind="quiet" label={t('remove')} onPress={forgetEmail} />
          </Callout>
        ) : (
          <Callout icon="email" title={t('email.optional')} text={t('email.why')} />
        )}
        <Card>
          <Field
            label={t(email ? 'email.another' : 'email.address')}
            hint={t('email.how')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            maxLength={MAX_EMAIL_LENGTH}
            onSubmitEditing={send}
            {...form.field('typed')}
          />
        </Card>
        <ProblemCard problem={sending.error ?? forgetting.error} />
      </PageScroll>
      {isEnteringCode && (
        <CodeSheet email={sentTo} onConfirmed={finish} onClose={() => setIsEnteringCode(false)} />
      )}
    </AppFrame>
  );
};
