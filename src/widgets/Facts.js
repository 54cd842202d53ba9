import { useWindowDimensions } from 'react-native';

import { Inline, Stack } from './Layout';
import { Text, TextOr } from './Text';

const LABEL_WIDTH = 92;

/** Labels and values, from `[{ label, value, bold?, color? }]`. A fact with no value is left out. */
export const Facts = ({ facts }) => {
  const width = LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <Stack gap="small">
      {facts
        .filter(fact => fact?.value)
        .map(({ label, value, ...look }) => (
          <Inline key={label} align="flex-start">
            <Text color="muted" style={{ width }}>
              {label}
            </Text>
            <Stack grow>
              <TextOr {...look}>{value}</TextOr>
            </Stack>
          </Inline>
        ))}
    </Stack>
  );
};

/** Lines of a bill, from `[{ label, amount, bold?, color? }]`, with the amounts on the right. */
export const Amounts = ({ lines }) => (
  <Stack gap="tiny">
    {lines.filter(Boolean).map(({ label, amount, ...look }, index) => (
      <Inline key={index} align="flex-start">
        <Text color="muted" grow>
          {label}
        </Text>
        <Text {...look}>{amount}</Text>
      </Inline>
    ))}
  </Stack>
);
