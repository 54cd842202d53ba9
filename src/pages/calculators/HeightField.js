import { useTranslation } from 'react-i18next';

import { HEIGHT_CM } from '../../../rules/members';
import { ChoiceField } from '../../widgets/ChoiceBar';
import { Labelled } from '../../widgets/Labelled';
import { Inline } from '../../widgets/Layout';
import { NumberField } from './NumberField';
import { withHeightIn } from './typedInputs';

const FeetAndInches = ({ form }) => {
  const { t } = useTranslation('calculators');
  const error = form.isWrong('heightCm') && t('errors.feet', HEIGHT_CM);
  return (
    <Labelled grow label={t('fields.heightCm')} error={error}>
      <Inline>
        <NumberField isLabelHidden name="feet" unit="ft" inputMode="numeric" form={form} />
        <NumberField isLabelHidden name="inches" unit="in" form={form} />
      </Inline>
    </Labelled>
  );
};

/** A height in centimetres or in feet and inches, beside the choice between them. */
export const HeightField = ({ form }) => {
  const { t } = useTranslation('calculators');
  const { heightUnit } = form.values;
  return (
    <>
      {heightUnit === 'cm' ? (
        <NumberField name="heightCm" form={form} />
      ) : (
        <FeetAndInches form={form} />
      )}
      <ChoiceField
        grow={heightUnit === 'cm'}
        label={t('fields.heightUnit')}
        options={['cm', 'feet'].map(value => ({ value, label: t(`units.${value}`) }))}
        value={heightUnit}
        onChange={unit => form.set(withHeightIn(unit, form.values))}
        isBesideField
      />
    </>
  );
};
