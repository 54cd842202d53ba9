import { MAX_PACKS } from '../../../rules/medicines';
import { Stepper } from '../../widgets/Stepper';
import { useIsOnline } from '../../widgets/useIsOnline';

/** How many packs of a line. Like all of ordering, it rests while offline. */
export const PackStepper = ({ line: { name, qty }, min, onChange }) => (
  <Stepper
    name={name}
    value={qty}
    min={min}
    max={MAX_PACKS}
    disabled={!useIsOnline()}
    onChange={packs => onChange({ qty: packs })}
  />
);
