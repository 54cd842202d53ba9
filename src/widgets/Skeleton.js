import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../globalStyles';
import { Card } from './Card';
import { Inline, Stack } from './Layout';
import { Leaf } from './Leaf';

/** The outline of cards that are on their way. */
export const Skeleton = ({ count = 3 }) => {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} gap="medium">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Inline gap="medium">
            <Leaf tone="neutral" size={60} />
            <Stack grow gap="medium">
              <View style={[styles.line, styles.long]} />
              <View style={styles.line} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
};

const styles = StyleSheet.create({
  line: { width: '45%', height: 12, borderRadius: radii.badge, backgroundColor: colors.disabled },
  long: { width: '75%' },
});
