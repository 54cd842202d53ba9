import { fieldStyles } from './Field';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { Tap } from './Tap';
import { Text } from './Text';

/** Looks like a Field, and opens a picker. */
export const SelectField = ({ label, text, placeholder, icon = 'down', onPress, ...labelled }) => (
  <Labelled label={label} {...labelled}>
    <Tap
      aria-label={`${label}, ${text || placeholder}`}
      onPress={onPress}
      style={[fieldStyles.box, labelled.error && fieldStyles.wrong]}
    >
      <Text variant="bodyLarge" color={text ? 'ink' : 'muted'} numberOfLines={1} grow>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={20} color="muted" />
    </Tap>
  </Labelled>
);
