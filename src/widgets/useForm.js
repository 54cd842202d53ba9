import { useState } from 'react';

/**
 * A form's values. `check(values)` gives a message for each wrong field; they show once the user has
 * tried to submit. Spread `field(name)` into a Field, a DateField or a ChoiceField.
 */
export const useForm = (initial, check = () => ({})) => {
  const [edits, setEdits] = useState({});
  const [wasTried, setWasTried] = useState(false);
  const values = { ...initial, ...edits };
  const errors = check(values);
  const set = changes => setEdits(current => ({ ...current, ...changes }));

  return {
    values,
    set,
    isDirty: Object.keys(edits).some(name => edits[name] !== initial[name]),
    field: name => ({
      value: values[name],
      error: (wasTried && errors[name]) || undefined,
      onChange: value => set({ [name]: value }),
    }),
    submit: onValid => {
      setWasTried(true);
      return Object.values(errors).some(Boolean) ? undefined : onValid(values);
    },
    reset: () => {
      setEdits({});
      setWasTried(false);
    },
  };
};
