/** Something that the operator can put right. Its message is shown to them as it is. */
export class Refusal extends Error {}

export const refuse = cause => {
  throw new Refusal(cause);
};

/** Runs `work`, and gives the cause if it was refused. */
export const causeOfRefusal = work => {
  try {
    work();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
};
