import { Image, StyleSheet } from 'react-native';

import { colors, leafCorners } from '../globalStyles';
import { recordIconOf } from './iconNames';
import { Leaf } from './Leaf';

/** A record's picture or, until there is one, the icon of its type. */
export const RecordThumbnail = ({ uri, type, size = 48 }) => (
  <Leaf icon={recordIconOf(type)} tone="info" size={size}>
    {uri ? (
      <Image
        alt=""
        source={{ uri }}
        resizeMethod="resize"
        style={[StyleSheet.absoluteFill, leafCorners(size), styles.picture]}
      />
    ) : null}
  </Leaf>
);

const styles = StyleSheet.create({
  picture: { borderWidth: 1, borderColor: colors.sky },
});
