import { useSubmit } from '../../../hooks/useSubmit';

const SLOT_REFUSALS = ['slot_taken', 'slot_started', 'member_busy', 'not_found'];

/**
 * The `problem` and `onTake` of a `SlotFooter`, for a mutation that takes a `slotId` beside `fields`.
 * A refused time is let go, and the refusal stays on screen until another is picked.
 */
export const useSlotSubmit = (mutation, choice, { fields, onDone }) => {
  const { submit, problem } = useSubmit(mutation);
  const isAnswered = choice.slot && SLOT_REFUSALS.includes(problem?.code);

  return {
    problem: isAnswered ? undefined : problem,
    onTake: async ({ id: slotId }) => {
      const { data, error } = await submit({ slotId, ...fields });
      if (data) onDone(data);
      else if (SLOT_REFUSALS.includes(error.code)) choice.pickSlot(null);
    },
  };
};
