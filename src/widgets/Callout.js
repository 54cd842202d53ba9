import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones } from '../globalStyles';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Meta, TextOr } from './Text';

/** A tinted box for something that should not be missed. Its children, such as a button, go on the right. */
export const Callout = ({ tone = 'info', icon = 'info', title, text, children, ...rest }) => (
  <Inline
    gap="medium"
    style={[styles.callout, { backgroundColor: colors[tones[tone].fill] }]}
    {...rest}
  >
    <Icon name={icon} color={tones[tone].ink} />
    <Stack grow>
      <TextOr bold color={tones[tone].ink}>
        {title}
      </TextOr>
      <Meta color="ink">{text}</Meta>
    </Stack>
    {children}
  </Inline>
);

const styles = StyleSheet.create({
  callout: { padding: spacing.medium, borderRadius: radii.card },
});
