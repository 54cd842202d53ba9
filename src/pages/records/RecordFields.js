import { useTranslation } from 'react-i18next';

import { RECORD_TYPES } from '../../../rules/records';
import { indiaDate } from '../../../rules/time';
import { useMembersQuery } from '../../api/members';
import { ChipsField } from '../../widgets/ChipsField';
import { DateField } from '../../widgets/DateField';
import { Loaded } from '../../widgets/Loaded';
import { useMemberOptions } from '../../widgets/useMemberOptions';
import { useNow } from '../../widgets/useNow';

/** Member, type and date, for a `useForm` with those fields. */
export const RecordFields = ({ form }) => {
  const { t } = useTranslation('records');
  const family = useMembersQuery();
  const members = useMemberOptions(family.data);
  const types = RECORD_TYPES.map(value => ({ value, label: t(`type.${value}`) }));

  return (
    <>
      <Loaded query={family}>
        {() => (
          <ChipsField label={t('form.member')} options={members} {...form.field('memberId')} />
        )}
      </Loaded>
      <ChipsField label={t('form.type')} options={types} {...form.field('type')} />
      <DateField label={t('form.date')} max={indiaDate(useNow())} {...form.field('date')} />
    </>
  );
};
