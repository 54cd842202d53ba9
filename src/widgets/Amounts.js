import { Inline, Stack } from './Layout';
import { Text } from './Text';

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
