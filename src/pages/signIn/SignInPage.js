import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../globalStyles';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { Inline, Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { OfflineBar } from '../../widgets/OfflineBar';
import { scrollBehaviour } from '../../widgets/PageScroll';
import { PhoneForm } from './PhoneForm';
import { Welcome } from './Welcome';

export const SignInPage = ({ navigation }) => {
  const { t } = useTranslation('signIn');
  const { top, bottom } = useSafeAreaInsets();
  const scroll = useRef(null);

  // The page shrinks only after the keypad has opened, so its layout is the moment to scroll.
  const keepButtonInSight = () => Keyboard.isVisible() && scroll.current.scrollToEnd();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <OfflineBar />
      <ScrollView
        ref={scroll}
        onLayout={keepButtonInSight}
        {...scrollBehaviour}
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <Welcome />
        <Stack gap="huge" style={styles.form}>
          <PhoneForm onSent={sent => navigation.navigate(SCREENS.code, sent)} />
          <Stack>
            <Note isCentred icon="lock" text={t('encrypted')} />
            <Inline wrap gap={null} justify="center">
              <Button
                kind="link"
                label={t('legal:terms.title')}
                onPress={() => navigation.navigate(SCREENS.terms)}
              />
              <Button
                kind="link"
                label={t('legal:privacy.title')}
                onPress={() => navigation.navigate(SCREENS.privacy)}
              />
            </Inline>
          </Stack>
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.strip },
  content: { flexGrow: 1, backgroundColor: colors.surface },
  form: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: spacing.huge,
    paddingBottom: spacing.small,
  },
});
