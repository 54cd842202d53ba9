import { StyleSheet } from 'react-native';

import { spacing } from '../globalStyles';
import { Art } from './Art';
import { Stack } from './Layout';
import { Leaf } from './Leaf';
import { Heading, TextOr } from './Text';

/** Why there is nothing here, under a drawing (`art`) or an `icon`. Its children say what to do next. */
export const EmptyState = ({ art, icon, tone, title, text, children }) => (
  <Stack gap="large" justify="center" style={styles.state}>
    <Stack gap="small" align="center">
      <Stack style={styles.picture}>
        {art ? <Art name={art} width={220} /> : <Leaf icon={icon} tone={tone} size={88} />}
      </Stack>
      <Heading variant={art ? 'h1' : 'h2'} align="center">
        {title}
      </Heading>
      <TextOr variant="bodyLarge" color="muted" align="center">
        {text}
      </TextOr>
    </Stack>
    {children ? <Stack gap="medium">{children}</Stack> : null}
  </Stack>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.huge,
  },
  picture: { marginBottom: spacing.small },
});
