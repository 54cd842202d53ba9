import { useTranslation } from 'react-i18next';

import { SEXES } from '../../../rules/members';
import { useFormat } from '../../localization/useFormat';
import { ChoiceField } from '../../widgets/ChoiceBar';
import { Inline } from '../../widgets/Layout';
import { SelectField } from '../../widgets/SelectField';
import { useIsLargeText } from '../../widgets/useFontScale';
import { ActivityField } from './ActivityField';
import { FORMS } from './forms';
import { HeightField } from './HeightField';
import { MeasureGuide } from './MeasureGuide';
import { NumberField } from './NumberField';

const MemberField = ({ form: { member, chooseMember } }) => {
  const { t } = useTranslation('calculators');
  const format = useFormat();
  const name = member && format.firstName(member);
  return (
    <SelectField
      grow
      label={t('for')}
      text={name}
      placeholder={t('choose')}
      onPress={chooseMember}
    />
  );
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
      isBesideField
    />
  );
};

const PARTS = {
  member: MemberField,
  sex: SexField,
  heightCm: HeightField,
  activityFactor: ActivityField,
  guide: MeasureGuide,
};

/** Large text gets a row for each field. One that the formula does not take, a man's hip, is left out. */
export const CalculatorForm = ({ kind, form }) => {
  const isLargeText = useIsLargeText();
  const rows = FORMS[kind].rows.map(names =>
    names.filter(name => name in PARTS || name in form.inputs)
  );

  return (isLargeText ? rows.flat().map(name => [name]) : rows).map(names => (
    <Inline key={names[0]} align="flex-start">
      {names.map(name => {
        const Part = PARTS[name] ?? NumberField;
        return <Part key={name} name={name} form={form} />;
      })}
    </Inline>
  ));
};
