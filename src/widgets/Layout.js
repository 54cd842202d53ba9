import { View } from 'react-native';

import { spacing } from '../globalStyles';

const box = ({ gap, padding, align, justify, grow }) => [
  { gap: spacing[gap], padding: spacing[padding], alignItems: align, justifyContent: justify },
  grow && { flex: 1 },
];

/** Children one above another. `gap` and `padding` are names of spacing tokens. */
export const Stack = ({ gap, padding, align, justify, grow, style, ...rest }) => (
  <View style={[box({ gap, padding, align, justify, grow }), style]} {...rest} />
);

/** Children side by side, centred on one line unless `wrap`. */
export const Inline = ({ gap = 'small', align = 'center', wrap, style, ...rest }) => (
  <Stack
    gap={gap}
    align={align}
    style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    {...rest}
  />
);
