import { Inline, Stack } from './Layout';
import { Text, TextOr } from './Text';
import { useFontScale } from './useFontScale';

const LABEL_WIDTH = 92;

/** Labels and values, from `[{ label, value, bold?, color? }]`. A fact with no value is left out. */
export const Facts = ({ facts }) => {
  const width = LABEL_WIDTH * useFontScale();
  // Large text puts a value under its label, where the two no longer fit side by side.
  const wrap = width > LABEL_WIDTH;
  return (
    <Stack gap="small">
      {facts
        .filter(fact => fact?.value)
        .map(({ label, value, ...look }) => (
          <Inline key={label} wrap={wrap} align="flex-start">
            <Text color="muted" style={{ width }}>
              {label}
            </Text>
            <Stack grow style={wrap && { minWidth: width }}>
              <TextOr {...look}>{value}</TextOr>
            </Stack>
          </Inline>
        ))}
    </Stack>
  );
};
