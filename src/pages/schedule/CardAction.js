import { Divider } from 'react-native-paper';

import { Button } from '../../widgets/Button';
import { Stack } from '../../widgets/Layout';
import { useIsOnline } from '../../widgets/useIsOnline';

/** The button at the foot of a card, for a change that needs a connection. */
export const CardAction = button => (
  <>
    <Divider bold />
    <Stack padding="medium">
      <Button disabled={!useIsOnline()} {...button} />
    </Stack>
  </>
);
