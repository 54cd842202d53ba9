import { releaseStrandedTasks } from '../../../queries/imports.js';
import { refuse } from '../../Refusal.js';
import { knownCity, knownPartner } from '../cells/references.js';
import { choice, flagColumn } from '../cells/text.js';
import { tableKind } from '../mergeRows.js';
import { heldByAnotherRole, PERSON_COLUMNS, signOutInactive } from '../people.js';

export const kind = tableKind({
  name: 'staff',
  table: 'users',
  key: ['phone'],
  columns: [
    ...PERSON_COLUMNS,
    { heading: 'role', read: choice(['partner', 'concierge']) },
    { heading: 'partner', field: 'partnerId', optional: true, prepare: knownPartner },
    { heading: 'city', field: 'cityId', optional: true, prepare: knownCity },
    flagColumn('active'),
  ],
  defaults: { active: true },
  complete: ({ role, partnerId, cityId }, stored) => {
    if (stored && stored.role !== role) refuse(heldByAnotherRole(stored));
    if (role === 'partner' && !partnerId) refuse('partner is missing: give their employer’s code');
    if (role === 'concierge' && !cityId) refuse('city is missing: a concierge works in one city');
    if (role === 'concierge' && partnerId) refuse('a concierge has no partner: leave it blank');
  },
  afterWrite: async (tx, users) => {
    await signOutInactive(tx, users);
    await releaseStrandedTasks(
      tx,
      users.map(({ id }) => id)
    );
  },
});
