import { WEEKDAYS } from '../../../rules/schedules';
import { useWeekdays } from '../../localization/useWeekdays';
import { Chip } from '../../widgets/Chip';
import { Labelled } from '../../widgets/Labelled';
import { Inline } from '../../widgets/Layout';

export const WeekdaysField = ({ label, value, error, onChange }) => {
  const wordWeekdays = useWeekdays();
  const toggle = tapped =>
    onChange(WEEKDAYS.filter(weekday => value.includes(weekday) !== (weekday === tapped)));

  return (
    <Labelled label={label} error={error}>
      <Inline wrap role="group" aria-label={label}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            label={wordWeekdays([weekday])}
            isSelected={value.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Inline>
    </Labelled>
  );
};
