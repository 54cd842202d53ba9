import { useTranslation } from 'react-i18next';

import { isAvailableNow } from '../../../rules/teleconsults';
import { useAvailabilityQuery, useSetAvailabilityMutation } from '../../api/teleconsults';
import { usePolling } from '../../hooks/usePolling';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { Card } from '../../widgets/Card';
import { ProblemCard } from '../../widgets/ProblemCard';
import { ToggleRow } from '../../widgets/Toggle';
import { useIsOnline } from '../../widgets/useIsOnline';

const noteFor = ({ teleEnabled, availableNow }, isOn) => {
  if (!teleEnabled) return 'noFee';
  if (!isOn) return 'off';
  return availableNow ? 'on' : 'busy';
};

export const AvailableNowSwitch = ({ now }) => {
  const { t } = useTranslation('doctorConsole', { keyPrefix: 'available' });
  const format = useFormat();
  const isOnline = useIsOnline();
  const { data: availability } = useAvailabilityQuery(undefined, usePolling());
  const { submit, problem } = useSubmit(useSetAvailabilityMutation());
  if (!availability) return null;

  const isOn = isAvailableNow(availability, now);
  return (
    <>
      <Card isList>
        <ToggleRow
          icon="instant"
          title={t('title')}
          subtitle={t(noteFor(availability, isOn), {
            time: isOn && format.time(availability.availableUntil),
          })}
          value={isOn}
          disabled={!isOnline || !availability.teleEnabled}
          onChange={available => submit({ available })}
        />
      </Card>
      <ProblemCard problem={problem} />
    </>
  );
};
