import { StyleSheet } from 'react-native';

import { radii } from '../globalStyles';
import { Icon } from './Icon';
import { Tap } from './Tap';

export const IconButton = ({ icon, label, color, size, disabled, children, style, ...rest }) => (
  <Tap aria-label={label} disabled={disabled} style={[styles.button, style]} {...rest}>
    <Icon name={icon} size={size} color={disabled ? 'outline' : color} />
    {children}
  </Tap>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
});
