import { useTranslation } from 'react-i18next';

import {
  MAX_ADDRESS_LABEL_LENGTH,
  MAX_ADDRESS_LINE_LENGTH,
  readPinCode,
} from '../../../rules/addresses';
import { useAddAddressMutation, useEditAddressMutation } from '../../api/addresses';
import { useCityChoice } from '../../hooks/useCityChoice';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormat } from '../../localization/useFormat';
import { Field } from '../../widgets/Field';
import { FormSheet } from '../../widgets/FormSheet';
import { useForm } from '../../widgets/useForm';

/** Edits an `address` or, without one, adds one in the user's city. */
export const AddressForm = ({ address, onSaved, onClose }) => {
  const { t } = useTranslation('medicines', { keyPrefix: 'addresses' });
  const format = useFormat();
  const { cityId, city } = useCityChoice();
  const [adding, editing] = [useAddAddressMutation(), useEditAddressMutation()];
  const { submit, problem } = useSubmit(address ? editing : adding, onSaved);

  const form = useForm(
    { line: '', pinCode: '', ...address, label: address?.label ?? '' },
    values => ({
      line: !values.line.trim() && t('lineNeeded'),
      pinCode: !readPinCode(values.pinCode) && format.problem({ code: 'bad_pin_code' }),
    })
  );

  const save = values => submit({ cityId, ...values, label: values.label.trim() || null });

  return (
    <FormSheet
      title={t(address ? 'edit' : 'add')}
      form={form}
      problem={problem}
      onSave={save}
      onClose={onClose}
    >
      <Field
        multiline
        label={t('line')}
        hint={t('inCity', { city: address?.cityName ?? city?.name })}
        autoComplete="street-address"
        autoCapitalize="words"
        maxLength={MAX_ADDRESS_LINE_LENGTH}
        {...form.field('line')}
      />
      <Field
        label={t('pinCode')}
        inputMode="numeric"
        autoComplete="postal-code"
        maxLength={7}
        {...form.field('pinCode')}
      />
      <Field
        label={t('label')}
        hint={t('labelHint')}
        maxLength={MAX_ADDRESS_LABEL_LENGTH}
        {...form.field('label')}
      />
    </FormSheet>
  );
};
