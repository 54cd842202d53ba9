import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ALLERGIES_LENGTH } from '../../../rules/members';
import { useCitiesQuery } from '../../api/cities';
import { Field } from '../../widgets/Field';
import { OptionSheet } from '../../widgets/Options';
import { SelectField } from '../../widgets/SelectField';

/** The optional fields of a `useMemberForm`. */
export const MemberDetails = ({ form }) => {
  const { t } = useTranslation('members');
  const { data: cities = [] } = useCitiesQuery();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const places = [
    { value: null, label: t('sameCity') },
    ...cities.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <>
      <Field
        label={t('height')}
        inputMode="decimal"
        trailing={t('cm')}
        {...form.field('heightCm')}
      />
      <SelectField
        label={t('city')}
        text={places.find(({ value }) => value === form.values.cityId)?.label}
        placeholder={t('common:choose')}
        onPress={() => setIsChoosingCity(true)}
      />
      <Field
        label={t('phone')}
        hint={t('phoneHint')}
        inputMode="tel"
        leading="+91"
        {...form.field('phone')}
      />
      <Field
        multiline
        label={t('common:labels.allergies')}
        hint={t('allergiesHint')}
        maxLength={MAX_ALLERGIES_LENGTH}
        {...form.field('allergies')}
      />
      {isChoosingCity && (
        <OptionSheet
          title={t('city')}
          options={places}
          onClose={() => setIsChoosingCity(false)}
          {...form.field('cityId')}
        />
      )}
    </>
  );
};
