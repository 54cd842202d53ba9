import { useTranslation } from 'react-i18next';

import { INPUT_LIMITS } from '../../../rules/calculators';
import { Field } from '../../widgets/Field';
import { UNITS } from './forms';

export const NumberField = ({ name, form, unit = UNITS[name], ...field }) => {
  const { t } = useTranslation('calculators');
  const limits = { ...INPUT_LIMITS[name], unit: t(`units.${unit}`) };
  return (
    <Field
      grow
      variant="h3"
      inputMode="decimal"
      selectTextOnFocus
      label={t(`fields.${name}`)}
      trailing={limits.unit}
      value={form.values[name]}
      error={form.isWrong(name) && t('errors.range', limits)}
      onChange={text => form.set({ [name]: text })}
      onSubmitEditing={form.submit}
      {...field}
    />
  );
};
