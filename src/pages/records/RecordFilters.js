import { useTranslation } from 'react-i18next';

import { RECORD_TYPES } from '../../../rules/records';
import { Chip } from '../../widgets/Chip';
import { FilterChips } from '../../widgets/FilterChips';
import { TabStrip } from '../../widgets/TabStrip';
import { useMemberOptions } from '../../widgets/useMemberOptions';

export const RecordFilters = ({ members, filter, hasTypes, onAddMember }) => {
  const { t } = useTranslation('records');
  const family = useMemberOptions(members);
  const [{ label: name }] = family;
  const chips =
    members.length > 1
      ? [{ value: null, label: t('common:all') }, ...family]
      : [{ value: null, label: members[0].name ? t('self', { name }) : name }];

  return (
    <>
      <FilterChips
        options={chips}
        value={filter.memberId}
        onChange={memberId => filter.set({ memberId })}
      >
        <Chip icon="add" label={t('members:add')} onPress={onAddMember} />
      </FilterChips>
      {hasTypes && (
        <TabStrip
          label={t('form.type')}
          options={[null, ...RECORD_TYPES].map(value => ({
            value,
            label: t(`types.${value ?? 'all'}`),
          }))}
          value={filter.type}
          onChange={type => filter.set({ type })}
        />
      )}
    </>
  );
};
