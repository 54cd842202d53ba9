import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Inline } from './Layout';
import { Meta } from './Text';

/** A small icon and a short line. */
export const Note = ({ icon = 'info', text, color = 'muted', bold, isCentred, ...rest }) => (
  <Inline
    align="flex-start"
    justify={isCentred ? 'center' : undefined}
    style={styles.note}
    {...rest}
  >
    <Icon name={icon} size={18} color={color} />
    <Meta color={color} bold={bold}>
      {text}
    </Meta>
  </Inline>
);

const styles = StyleSheet.create({
  note: { gap: 6, maxWidth: '100%' },
});
