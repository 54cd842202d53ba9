import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembersQuery } from '../../api/members';
import { AppFrame } from '../../widgets/AppFrame';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { FilterChips } from '../../widgets/FilterChips';
import { useMemberOptions } from '../../widgets/useMemberOptions';
import { AppointmentList, OrderList } from './BookingLists';

const LISTS = ['upcoming', 'past', 'orders'];

export const BookingsPage = () => {
  const { t } = useTranslation('appointments');
  const family = useMemberOptions(useMembersQuery().data);
  const [list, setList] = useState('upcoming');
  const [chosenId, setChosenId] = useState();
  const memberId = family.find(({ value }) => value === chosenId)?.value;

  const toolbar = (
    <>
      <ChoiceBar
        label={t('lists.label')}
        options={LISTS.map(value => ({ value, label: t(`lists.${value}.label`) }))}
        value={list}
        onChange={setList}
      />
      {family.length > 1 && (
        <FilterChips
          options={[{ value: undefined, label: t('lists.everyone') }, ...family]}
          value={memberId}
          onChange={setChosenId}
        />
      )}
    </>
  );

  return (
    <AppFrame title={t('tab')} toolbar={toolbar}>
      {list === 'orders' ? (
        <OrderList key={memberId} memberId={memberId} />
      ) : (
        <AppointmentList key={`${list} ${memberId}`} when={list} memberId={memberId} />
      )}
    </AppFrame>
  );
};
