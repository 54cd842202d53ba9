import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '../../rules/accounts';
import { RELATIONS, SEXES } from '../../rules/members';
import { indiaDate } from '../../rules/time';
import { ChoiceField } from './ChoiceBar';
import { DateField } from './DateField';
import { Field } from './Field';

/** Name, relation, birth date and sex, for a `useForm` with those fields. */
export const MemberFields = ({ form, now }) => {
  const { t } = useTranslation();
  const optionsOf = (values, group) =>
    values.map(value => ({ value, label: t(`${group}.${value}`) }));

  return (
    <>
      <Field
        label={t('member.name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        {...form.field('name')}
      />
      {form.values.relation !== 'self' && (
        <ChoiceField
          label={t('member.relation')}
          options={optionsOf(
            RELATIONS.filter(relation => relation !== 'self'),
            'relations'
          )}
          {...form.field('relation')}
        />
      )}
      <DateField label={t('member.dob')} max={indiaDate(now)} {...form.field('dob')} />
      <ChoiceField
        label={t('member.sex')}
        options={optionsOf(SEXES, 'sexes')}
        {...form.field('sex')}
      />
    </>
  );
};
