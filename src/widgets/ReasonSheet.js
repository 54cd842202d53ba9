import { useTranslation } from 'react-i18next';

import { MAX_REASON_LENGTH } from '../../rules/limits';
import { Chip } from './Chip';
import { ConfirmSheet } from './ConfirmSheet';
import { Field } from './Field';
import { Inline } from './Layout';
import { useForm } from './useForm';

/** A ConfirmSheet that needs a reason: one of the usual `reasons`, or typed. */
export const ReasonSheet = ({ reasons, onConfirm, ...sheet }) => {
  const { t } = useTranslation('common', { keyPrefix: 'reason' });
  const form = useForm({ reason: '' }, ({ reason }) => ({ reason: !reason.trim() && t('needed') }));
  const field = form.field('reason');

  return (
    <ConfirmSheet
      isDestructive
      onConfirm={() => form.submit(({ reason }) => onConfirm(reason.trim()))}
      {...sheet}
    >
      <Inline wrap>
        {reasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Inline>
      <Field label={t('label')} maxLength={MAX_REASON_LENGTH} {...field} />
    </ConfirmSheet>
  );
};
