import { useState } from 'react';

import { isIntroduced } from '../../rules/members';
import { useAddMemberMutation, useEditMemberMutation, useMembersQuery } from '../api/members';
import { useNow } from '../widgets/useNow';
import { useCityChoice } from './useCityChoice';
import { useSubmit } from './useSubmit';

/**
 * Who an order or a booking is for. Render `<PatientSheet choice={choice} />`; `open()` lets the user
 * choose, and `await introduce()` asks for any missing name, birth date and sex, giving whether to go on.
 */
export const usePatientChoice = ({ memberId: firstId, onChange, offersCity = true } = {}) => {
  const family = useMembersQuery();
  const adding = useSubmit(useAddMemberMutation());
  const editing = useSubmit(useEditMemberMutation());
  const cityChoice = useCityChoice();
  const now = useNow();
  const [chosenId, setChosenId] = useState(null);
  const [step, setStep] = useState(null);

  const members = family.data ?? [];
  const member = members.find(({ id }) => id === (chosenId ?? firstId)) ?? members[0];

  const finish = isDone => {
    step?.resolve?.(isDone);
    setStep(null);
  };

  const choose = ({ id, cityId }) => {
    const home = cityChoice.cities.data?.find(city => city.id === cityId);
    const livesElsewhere = offersCity && home && cityId !== cityChoice.cityId;
    setChosenId(id);
    onChange?.(id);
    setStep(livesElsewhere ? { name: 'city', home } : null);
  };

  const introduce = async () => {
    if (member && isIntroduced(member)) return true;
    if (member) return new Promise(resolve => setStep({ name: 'introduce', resolve }));
    setStep({ name: 'list' });
    return false;
  };

  return {
    member,
    members,
    open: () => setStep({ name: 'list' }),
    introduce,
    sheet: {
      step,
      family,
      now,
      problem: { add: adding, introduce: editing, city: cityChoice }[step?.name]?.problem,
      onChoose: choose,
      onClose: () => finish(false),
      onStartAdding: () => setStep({ name: 'add' }),
      onAdd: async fields => {
        const { data } = await adding.submit(fields);
        if (data) choose(data);
      },
      onIntroduce: async fields => {
        const { data } = await editing.submit({ id: member.id, ...fields });
        if (data) finish(true);
      },
      onSwitchCity: async () => (await cityChoice.pick(step.home.id)) && finish(true),
    },
  };
};
