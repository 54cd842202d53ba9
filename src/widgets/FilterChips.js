import { Chip } from './Chip';
import { SideScroll } from './SideScroll';

/** One choice from `[{ value, label }]`, in a row of chips that scrolls. Its children go last. */
export const FilterChips = ({ options, value, onChange, children }) => (
  <SideScroll>
    {options.map(option => (
      <Chip
        key={String(option.value)}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
    {children}
  </SideScroll>
);
