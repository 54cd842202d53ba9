import { Chip } from './Chip';
import { Labelled } from './Labelled';
import { Inline } from './Layout';

/** One choice in a form, from `[{ value, label }]`, where there are too many to join in a bar. */
export const ChipsField = ({ label, options, value, error, onChange }) => (
  <Labelled label={label} error={error}>
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  </Labelled>
);
