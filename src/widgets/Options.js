import { View } from 'react-native';

import { Divided } from './Divided';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** A radio list of `[{ value, label, subtitle?, trailing? }]`. */
export const Options = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label}>
    <Divided>
      {options.map(option => (
        <Row
          key={String(option.value)}
          title={option.label}
          subtitle={option.subtitle}
          trailing={option.trailing}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Divided>
  </View>
);

/** The same list in a sheet, which closes on a choice. */
export const OptionSheet = ({ title, options, value, footer, onChange, onClose }) => {
  const choose = chosen => {
    onClose();
    onChange(chosen);
  };
  return (
    <Sheet isList title={title} footer={footer} onClose={onClose}>
      <Options label={title} options={options} value={value} onChange={choose} />
    </Sheet>
  );
};
