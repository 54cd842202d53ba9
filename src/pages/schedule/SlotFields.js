import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../widgets/ChoiceBar';
import { Field } from '../../widgets/Field';

/** The `mode` and `minutes` of a form that makes slots. A lab has no mode to choose. */
export const SlotFields = ({ form, modes }) => {
  const { t } = useTranslation('schedule');
  const options = modes.map(value => ({ value, label: t(`modes.${value}`) }));
  return (
    <>
      {modes.length > 1 && (
        <ChoiceField label={t('fields.mode')} options={options} {...form.field('mode')} />
      )}
      <Field
        label={t('fields.length')}
        trailing={t('fields.minutes')}
        inputMode="numeric"
        maxLength={3}
        {...form.field('minutes')}
      />
    </>
  );
};
