import { useTranslation } from 'react-i18next';

import { bandOn } from '../../../rules/bodyScales';
import { bodyBandFills } from '../../globalStyles/scaleColors';
import { Scale } from '../../widgets/Scale';

// Room for the longest names: "Underweight" and "Overweight".
const WIDTHS = [30, 23, 28, 19];

export const BodyScale = ({ scale, value }) => {
  const { t } = useTranslation('calculators');
  const bands = scale.bands.map((name, i) => ({
    name,
    from: scale.edges[i],
    to: scale.edges[i + 1],
    fill: bodyBandFills[i],
    label: t(`bands.${name}`),
    width: WIDTHS[i],
  }));
  return <Scale bands={bands} current={bandOn(scale, value)} value={value} />;
};
