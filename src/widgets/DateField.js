import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../localization/useFormat';
import { SelectField } from './SelectField';

/** The platform's date picker, which the entry point hands in. */
export const DatePickerContext = createContext(null);

/** A date as 'YYYY-MM-DD' or, with `mode="time"`, a time as 'HH:mm'. */
export const DateField = ({ mode = 'date', value, min, max, onChange, ...field }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const DatePicker = use(DatePickerContext);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  const pick = picked => {
    setIsOpen(false);
    onChange(picked);
  };

  return (
    <>
      <SelectField
        text={value && (isDate ? format.date(value) : format.time(`2000-01-01T${value}:00+05:30`))}
        placeholder={t('choose')}
        icon={isDate ? 'calendar' : 'clock'}
        onPress={() => setIsOpen(true)}
        {...field}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value || undefined}
          min={min}
          max={max}
          label={field.label}
          doneLabel={t('done')}
          cancelLabel={t('cancel')}
          onPick={pick}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
