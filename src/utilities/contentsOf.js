import { dotted } from './dotted';

/** "Telmisartan 40 mg · 15 tablets" */
export const contentsOf = ({ salt, strength, packSize }) =>
  dotted([salt, strength].filter(Boolean).join(' '), packSize);
