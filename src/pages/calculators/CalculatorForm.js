import { useTranslation } from 'react-i18next';

import { SEXES } from '../../../rules/members';
import { useFormat } from '../../localization/useFormat';
import { ChoiceField } from '../../widgets/ChoiceBar';
import { SelectField } from '../../widgets/Field';
import { Inline } from '../../widgets/Layout';
import { ActivityField } from './ActivityField';
import { FORMS } from './forms';
import { barStyles, HeightField } from './HeightField';
import { MeasureGuide } from './MeasureGuide';
import { NumberField } from './NumberField';

const MemberField = ({ choice: { member, open } }) => {
  const { t } = useTranslation('calculators');
  const format = useFormat();
  const name = member && format.firstName(member);
  return <SelectField grow label={t('for')} text={name} placeholder={t('choose')} onPress={open} />;
};

const SexField = ({ form }) => {
  const { t } = useTranslation('calculators');
  return (
    <ChoiceField
      grow
      label={t('member.sex')}
      options={SEXES.map(value => ({ value, label: t(`sexes.${value}`) }))}
      value={form.values.sex}
      error={form.isWrong('sex') && t('errors.choice')}
      onChange={sex => form.set({ sex })}
      style={barStyles.besideField}
    />
  );
};

/** Left out where the formula does not take it, as with a man's hip. */
const Measurement = ({ name, form }) =>
  name in form.inputs && <NumberField name={name} form={form} />;

const PARTS = {
  member: MemberField,
  sex: SexField,
  heightCm: HeightField,
  activityFactor: ActivityField,
  guide: MeasureGuide,
};

export const CalculatorForm = ({ kind, form, choice }) =>
  FORMS[kind].rows.map(names => (
    <Inline key={names.join()} align="flex-start">
      {names.map(name => {
        const Part = PARTS[name] ?? Measurement;
        return <Part key={name} name={name} form={form} choice={choice} />;
      })}
    </Inline>
  ));
