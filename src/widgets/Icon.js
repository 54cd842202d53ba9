import Glyph from 'react-native-vector-icons/MaterialCommunityIcons';

import { colors } from '../globalStyles';
import { ICON_NAMES } from './iconNames';

/** Decoration: whatever holds an icon carries the words for a screen reader. */
export const Icon = ({ name, size = 24, color = 'ink', isFilled = false }) => (
  <Glyph
    name={ICON_NAMES[name].replace(/-outline$/, outline => (isFilled ? '' : outline))}
    size={size}
    color={colors[color]}
    aria-hidden
  />
);
