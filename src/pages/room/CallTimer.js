import { useState } from 'react';

import { SECOND } from '../../../rules/time';
import { useFormat } from '../../localization/useFormat';
import { Text } from '../../widgets/Text';
import { useNow } from '../../widgets/useNow';

/** Counts from the moment that it is mounted. */
export const CallTimer = () => {
  const format = useFormat();
  const now = useNow(SECOND);
  const [since] = useState(now);

  return (
    <Text role="timer" variant="button" color="surface">
      {format.duration(Math.max(0, Math.round((now - since) / SECOND)))}
    </Text>
  );
};
