import { dotted } from './dotted';

/** Who rejected or cancelled, in the words of the reader's area, and why. Our own reasons are codes. */
export const whyEnded = ({ byRole, reason }, t) =>
  byRole === 'system'
    ? reason && t(`orders:lapses.${reason}`)
    : dotted(t(`endedBy.${byRole}`), reason);
