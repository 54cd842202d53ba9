import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembersQuery } from '../../api/members';
import { useFormat } from '../../localization/useFormat';
import { AppFrame } from '../../widgets/AppFrame';
import { Chip, SideScroll } from '../../widgets/Chip';
import { ChoiceBar } from '../../widgets/ChoiceBar';
import { AppointmentList, OrderList } from './BookingLists';

const LISTS = ['upcoming', 'past', 'orders'];

export const BookingsPage = () => {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { data: members = [] } = useMembersQuery();
  const [list, setList] = useState('upcoming');
  const [chosenId, setChosenId] = useState();
  const memberId = members.find(({ id }) => id === chosenId)?.id;

  const toolbar = (
    <>
      <ChoiceBar
        label={t('lists.label')}
        options={LISTS.map(value => ({ value, label: t(`lists.${value}.label`) }))}
        value={list}
        onChange={setList}
      />
      {members.length > 1 && (
        <SideScroll>
          <Chip label={t('lists.everyone')} isSelected={!memberId} onPress={() => setChosenId()} />
          {members.map(member => (
            <Chip
              key={member.id}
              label={format.firstName(member)}
              isSelected={member.id === memberId}
              onPress={() => setChosenId(member.id)}
            />
          ))}
        </SideScroll>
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
