import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { calculate } from '../../../rules/calculators';
import { after } from '../../../rules/time';
import { useUser } from '../../hooks/useUser';
import { metricQueued } from '../../reducers/unsentMetrics';
import { selectClockOffset } from '../../selectors/device';
import { randomKey } from '../../utilities/randomKey';
import { useNow } from '../../widgets/useNow';
import { readInputs, startingValues } from './typedInputs';

/**
 * The five forms share what was typed, and each member keeps their own. A `result` shows from
 * `submit()` until an input changes, so it never stands beside figures that did not give it.
 */
export const useCalculator = (kind, { member, open: chooseMember }, entries) => {
  const dispatch = useDispatch();
  const { id: ownerId } = useUser();
  const clockOffset = useSelector(selectClockOffset);
  const now = useNow();
  const [typed, setTyped] = useState({});
  const [asked, setAsked] = useState({});

  const memberId = member?.id;
  const values = { ...startingValues(member, entries, now), ...typed[memberId] };
  const inputs = readInputs(kind, values);

  const wasTried = asked.kind === kind && asked.memberId === memberId;
  const isAnswered =
    wasTried &&
    Object.entries(inputs).every(([name, input]) => input !== null && input === asked.inputs[name]);
  const value = isAnswered ? calculate(kind, inputs) : undefined;
  const result = value ? { ...asked, inputs, value } : undefined;

  return {
    member,
    chooseMember,
    values,
    inputs,
    result,
    isIncomplete: wasTried && Object.values(inputs).includes(null),
    isImpossible: value === null,
    isSaved: Boolean(asked.isSaved),
    isWrong: name => wasTried && inputs[name] === null,
    set: changes => setTyped(all => ({ ...all, [memberId]: { ...all[memberId], ...changes } })),
    submit: () => {
      Keyboard.dismiss();
      const createdAt = after(Date.now(), clockOffset).toISOString();
      setAsked({ id: randomKey(), kind, memberId, inputs, createdAt });
    },
    save: () => {
      dispatch(metricQueued({ ...result, ownerId }));
      setAsked({ ...asked, isSaved: true });
    },
  };
};
