import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORD_TYPES } from '../../../rules/records';
import { Chip } from '../../widgets/Chip';
import { FilterChips } from '../../widgets/FilterChips';
import { TabStrip } from '../../widgets/TabStrip';
import { useMemberOptions } from '../../widgets/useMemberOptions';

const EVERYTHING = { memberId: null, type: null, search: '' };

export const useRecordFilter = members => {
  const [filter, setFilter] = useState({ ...EVERYTHING, clearings: 0 });
  return {
    ...filter,
    // The chosen member may have been deleted since.
    memberId: members?.find(({ id }) => id === filter.memberId)?.id ?? null,
    set: changes => setFilter(current => ({ ...current, ...changes })),
    clear: () => setFilter(({ clearings }) => ({ ...EVERYTHING, clearings: clearings + 1 })),
  };
};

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
