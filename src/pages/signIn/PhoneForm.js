import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { readMobile } from '../../../rules/typed';
import { useFormat } from '../../localization/useFormat';
import { selectHasExpired } from '../../selectors/session';
import { Button } from '../../widgets/Button';
import { Callout } from '../../widgets/Callout';
import { Field } from '../../widgets/Field';
import { Stack } from '../../widgets/Layout';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Heading, Text } from '../../widgets/Text';
import { useForm } from '../../widgets/useForm';
import { useCodeRequest } from './useCodeRequest';

export const PhoneForm = ({ onSent }) => {
  const { t } = useTranslation('signIn');
  const format = useFormat();
  const hasExpired = useSelector(selectHasExpired);
  const { request, problem } = useCodeRequest();
  const form = useForm({ typed: '' }, ({ typed }) => ({
    typed: !readMobile(typed) && format.problem({ code: 'bad_phone' }),
  }));

  const send = () =>
    form.submit(async ({ typed }) => {
      const phone = readMobile(typed);
      const waitSeconds = await request(phone);
      if (waitSeconds) onSent({ phone, waitSeconds });
    });

  return (
    <Stack gap="large">
      <Stack gap="tiny">
        <Heading variant="h1" level={1}>
          {t('title')}
        </Heading>
        <Text variant="bodyLarge" color="muted">
          {t('intro')}
        </Text>
      </Stack>
      {hasExpired && <Callout text={t('expired')} />}
      <Field
        label={t('mobile')}
        leading="+91"
        variant="h2"
        inputMode="tel"
        autoComplete="tel"
        maxLength={24}
        onSubmitEditing={send}
        {...form.field('typed')}
      />
      <ProblemCard problem={problem} />
      <Button kind="filled" label={t('send')} onPress={send} />
    </Stack>
  );
};
