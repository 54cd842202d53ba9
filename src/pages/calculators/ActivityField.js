import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTIVITY_FACTORS } from '../../../rules/calculators';
import { OptionSheet } from '../../widgets/Options';
import { SelectField } from '../../widgets/SelectField';

export const ActivityField = ({ form }) => {
  const { t } = useTranslation('calculators');
  const [isOpen, setIsOpen] = useState(false);
  const options = Object.entries(ACTIVITY_FACTORS).map(([level, value]) => ({
    value,
    label: t(`activity.${level}.name`),
    subtitle: t(`activity.${level}.about`),
  }));
  const chosen = options.find(({ value }) => value === form.values.activityFactor);

  return (
    <>
      <SelectField
        grow
        label={t('fields.activityFactor')}
        text={chosen?.label}
        hint={chosen?.subtitle}
        placeholder={t('choose')}
        error={form.isWrong('activityFactor') && t('errors.choice')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('fields.activityFactor')}
          options={options}
          value={chosen?.value}
          onChange={activityFactor => form.set({ activityFactor })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
