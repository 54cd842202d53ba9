import { colors } from '../globalStyles';
import { Art } from './Art';
import { Stack } from './Layout';

/** Carries on from the launch screen while the cache is read. */
export const Splash = () => (
  <Stack grow align="center" justify="center" style={{ backgroundColor: colors.surface }}>
    <Art name="logo" width={96} />
  </Stack>
);
