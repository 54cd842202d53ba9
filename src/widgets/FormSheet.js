import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { ProblemCard } from './ProblemCard';
import { Sheet } from './Sheet';

/** A `useForm` form in a sheet. It asks before closing on unsaved typing. */
export const FormSheet = ({ title, form, saveLabel, problem, onSave, onClose, children }) => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const footer = (
    <>
      <ProblemCard problem={problem} />
      <Button kind="filled" label={saveLabel ?? t('save')} onPress={() => form.submit(onSave)} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={form.isDirty ? () => setIsAsking(true) : onClose}>
      {children}
      <DiscardSheet guard={{ isAsking, discard: onClose, stay: () => setIsAsking(false) }} />
    </Sheet>
  );
};
