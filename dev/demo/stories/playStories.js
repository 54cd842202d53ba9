import { LINK_LIFETIME } from '../../../rules/payments.js';
import { Problem } from '../../../rules/Problem.js';
import { after } from '../../../rules/time.js';

/** The processor keeps to the true time, and would refuse a link that expired weeks ago. */
const withLiveLinks = ({ payments, clock }) => ({
  ...payments,
  createLink: link =>
    payments.createLink({ ...link, expiresAt: after(clock.now(), LINK_LIFETIME) }),
});

/**
 * Replays the past. A story is a function of the context that gives an async generator, which yields
 * the time of its next step. All steps run in order of time, with the clock set back to each, and a
 * story stops where it reaches the present.
 */
export const playStories = async (context, stories) => {
  const now = context.clock.now();
  let time;
  const past = { ...context, clock: { now: () => time }, payments: withLiveLinks(context) };
  const waiting = stories.map(story => ({ steps: story(past), at: new Date(0) }));

  // Whoever uses the preview may have taken a story's slot or deleted its patient.
  const abandon = error => {
    if (!(error instanceof Problem)) throw error;
    context.log.warn({ code: error.code }, 'Part of the demo history was left out');
    return { done: true };
  };

  while (waiting.length > 0) {
    const { steps, at } = waiting.sort((a, b) => a.at - b.at).shift();
    time = at;
    const { done, value } = await steps.next().catch(abandon);
    if (!done && value <= now) waiting.push({ steps, at: value });
  }
};
