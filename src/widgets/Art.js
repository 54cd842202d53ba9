import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { familySvg } from './drawings/familySvg';
import { logoSvg } from './drawings/logoSvg';
import { recordsSvg } from './drawings/recordsSvg';

const DRAWINGS = {
  logo: { xml: logoSvg, ratio: 1 },
  family: { xml: familySvg, ratio: 390 / 214 },
  records: { xml: recordsSvg, ratio: 220 / 170 },
};

export const Art = ({ name, width, style }) => (
  <View aria-hidden style={style}>
    <SvgXml xml={DRAWINGS[name].xml} width={width} height={width / DRAWINGS[name].ratio} />
  </View>
);
