import { Field } from './Field';

export const RupeeField = field => (
  <Field leading="₹" inputMode="decimal" maxLength={16} {...field} />
);
