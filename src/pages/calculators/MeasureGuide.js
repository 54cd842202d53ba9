import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../globalStyles';
import { Card } from '../../widgets/Card';
import { Inline, Stack } from '../../widgets/Layout';
import { Note } from '../../widgets/Note';
import { Meta, Text } from '../../widgets/Text';

const NECK = { name: 'neckCm', where: 'neck', y: 35, reach: 8 };

/** The right half of each figure, and the tapes around it. */
const FIGURES = {
  male: {
    half: 'M-1 26H6V36Q7 41 22 43L24 56Q19 76 20 92Q23 108 21 132H3L0 116H-1Z',
    arm: 'M21 48Q29 50 31 64L36 102',
    tapes: [NECK, { name: 'waistCm', where: 'navel', y: 86, reach: 21 }],
  },
  female: {
    half: 'M-1 26H5V36Q6 41 19 43L21 60Q14 74 15 80Q25 96 24 108L20 132H3L0 116H-1Z',
    arm: 'M18 48Q26 50 28 64L36 100',
    tapes: [
      NECK,
      { name: 'waistCm', where: 'narrowest', y: 77, reach: 16 },
      { name: 'hipCm', where: 'widest', y: 104, reach: 25 },
    ],
  },
};

const round = { fill: 'none', strokeLinecap: 'round' };

const Figure = ({ figure: { half, arm, tapes } }) => (
  <View aria-hidden>
    <Svg width={108} height={132} viewBox="-54 0 108 132">
      <Path d="M-54 132V66a54 54 0 0 1 108 0v66Z" fill={colors.strip} />
      {['scale(1 1)', 'scale(-1 1)'].flatMap(side => [
        <Path key={`half ${side}`} d={half} transform={side} fill={colors.sky} />,
        <Path
          key={`arm ${side}`}
          d={arm}
          transform={side}
          stroke={colors.sky}
          strokeWidth={10}
          {...round}
        />,
      ])}
      <Circle cy={17} r={13} fill={colors.sky} />
      {tapes.map(({ name, y, reach }) => (
        <Path
          key={name}
          d={`M${-reach} ${y}q${reach} ${reach / 3} ${2 * reach} 0`}
          stroke={colors.primary}
          strokeWidth={4}
          {...round}
        />
      ))}
    </Svg>
  </View>
);

export const MeasureGuide = ({ form }) => {
  const { t } = useTranslation('calculators');
  const figure = FIGURES[form.values.sex ?? 'male'];
  return (
    <Stack grow>
      <Card title={t('measure.title')}>
        <Inline gap="large">
          <Figure figure={figure} />
          <Stack grow gap="tiny">
            {figure.tapes.map(({ name, where }) => (
              <Stack key={name} accessible>
                <Text bold>{t(`fields.${name}`)}</Text>
                <Meta>{t(`measure.${where}`)}</Meta>
              </Stack>
            ))}
          </Stack>
        </Inline>
        <Note icon="tape" text={t('measure.how')} />
      </Card>
    </Stack>
  );
};
