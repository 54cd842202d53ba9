import { StyleSheet } from 'react-native';

import { colors, radii, readableColumn } from '../../globalStyles';
import { Icon } from '../../widgets/Icon';
import { Row } from '../../widgets/Row';
import { Meta, Text } from '../../widgets/Text';

/** A Row in the room's dark colours. */
export const RoomBar = ({ icon, title, text, onPress }) => (
  <Row
    leading={<Icon name={icon} color="surface" />}
    trailing={<Icon name="forward" color="surface" />}
    hasChevron={false}
    pressedFill="muted"
    onPress={onPress}
    style={styles.bar}
  >
    <Text bold color="surface">
      {title}
    </Text>
    <Meta color="onNight">{text}</Meta>
  </Row>
);

const styles = StyleSheet.create({
  bar: { ...readableColumn, borderRadius: radii.card, backgroundColor: colors.nightRaised },
});
