import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { CODE } from '../../../rules/accounts';
import { useVerifyCodeMutation } from '../../api/account';
import { signedIn } from '../../api/events';
import { spacing } from '../../globalStyles';
import { useFormat } from '../../localization/useFormat';
import { AppFrame } from '../../widgets/AppFrame';
import { Button } from '../../widgets/Button';
import { CodeCells } from '../../widgets/CodeCells';
import { Inline, Stack } from '../../widgets/Layout';
import { Leaf } from '../../widgets/Leaf';
import { Note } from '../../widgets/Note';
import { PageScroll } from '../../widgets/PageScroll';
import { ProblemCard } from '../../widgets/ProblemCard';
import { Heading, Text } from '../../widgets/Text';
import { Resend } from './Resend';

export const CodePage = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('signIn');
  const format = useFormat();
  const dispatch = useDispatch();
  const [verifyCode, { error, isLoading, reset }] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const isRefused = error?.status === 400;

  const verify = async whole => {
    const result = await verifyCode({ phone: params.phone, code: whole });
    if (result.data) dispatch(signedIn(result.data));
    if (result.error?.status === 400) setCode('');
  };

  const type = typed => {
    setCode(typed);
    if (typed.length === CODE.digits && !isLoading) verify(typed);
  };

  const startOver = () => {
    reset();
    setCode('');
  };

  return (
    <AppFrame isPlain>
      <PageScroll contentStyle={styles.column}>
        <Leaf icon="code" size={60} />
        <Stack>
          <Heading variant="h1" level={1}>
            {t('code.title')}
          </Heading>
          <Inline>
            <Text variant="bodyLarge" color="muted" grow>
              {t('code.sentTo', { phone: format.phone(params.phone) })}
            </Text>
            <Button kind="link" label={t('change')} onPress={navigation.goBack} />
          </Inline>
        </Stack>
        <CodeCells
          label={t('code.label')}
          value={code}
          error={isRefused && format.problem(error)}
          onChange={type}
        />
        <Resend {...params} onSent={startOver} />
        {!isRefused && <ProblemCard problem={error} />}
        <Button
          kind="filled"
          label={t('code.verify')}
          disabled={isLoading || code.length < CODE.digits}
          onPress={() => verify(code)}
        />
        <Note icon="shield" text={t('code.warning')} />
      </PageScroll>
    </AppFrame>
  );
};

const styles = StyleSheet.create({
  column: { maxWidth: 440, gap: spacing.large },
});
