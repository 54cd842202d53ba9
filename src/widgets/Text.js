import { Text as PaperText, useTheme } from 'react-native-paper';

import { colors } from '../globalStyles';
import { MAX_FONT_SCALE } from './useFontScale';

/** Text in a variant of the type scale and a colour by name. In a row it wraps rather than overflows. */
export const Text = ({
  variant = 'body',
  color = 'ink',
  bold,
  struck,
  align,
  grow,
  style,
  ...rest
}) => {
  const { fonts } = useTheme();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { color: colors[color], flexShrink: 1 },
        align && { textAlign: align },
        bold && { fontFamily: fonts.button.fontFamily },
        struck && { textDecorationLine: 'line-through' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
};

/** Text that a screen reader can jump to. Level 1 names a whole page or sheet. */
export const Heading = ({ level = 2, ...text }) => (
  <Text role="heading" aria-level={level} {...text} />
);

/** The quiet line under a title. Draws nothing when it has nothing to say. */
export const Meta = ({ children, ...rest }) =>
  children ? (
    <Text variant="meta" color="muted" {...rest}>
      {children}
    </Text>
  ) : null;

/** Lets a widget take either plain text, which it styles, or an element. */
export const TextOr = ({ children, ...rest }) =>
  ['string', 'number'].includes(typeof children) ? <Text {...rest}>{children}</Text> : children;
