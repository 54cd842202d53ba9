import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, spacing } from '../../globalStyles';
import { Art } from '../../widgets/Art';
import { Inline, Stack } from '../../widgets/Layout';
import { Text } from '../../widgets/Text';
import { OtherLanguages } from './OtherLanguages';

/** The name and the family above the sign-in form. The drawing gives way on a short phone. */
export const Welcome = () => {
  const { t } = useTranslation('signIn');
  const { width, height } = useWindowDimensions();

  return (
    <Stack align="center" justify="flex-end" style={styles.welcome}>
      <Inline style={styles.languages}>
        <OtherLanguages />
      </Inline>
      <Stack gap="small" align="center" justify="center" style={styles.brand}>
        <Inline gap="medium">
          <Art name="logo" width={52} />
          <Text variant="display">{t('appName')}</Text>
        </Inline>
        <Text variant="bodyLarge" color="muted" align="center">
          {t('tagline')}
        </Text>
      </Stack>
      <Art name="family" width={Math.min(width, height < 760 ? 280 : 390)} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, backgroundColor: colors.strip },
  languages: { alignSelf: 'flex-end', marginRight: spacing.tiny },
  brand: { flexGrow: 1, padding: spacing.large, paddingTop: 0 },
});
