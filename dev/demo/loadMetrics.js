import { ageAt, before, DAY } from '../../rules/time.js';
import { saveMetric } from '../../server/operations/metrics/saveMetric.js';
import { listMembers } from '../../server/queries/members.js';
import { listMetrics } from '../../server/queries/metrics.js';
import { findUserByPhone } from '../../server/queries/users.js';
import { TEST_LOGINS } from './testLogins.js';

const weights = (...kilos) => kilos.map(weightKg => ({ weightKg }));

// An entry a month, the oldest first.
const SERIES = [
  ['Arun', 'bmi', weights(78, 75.5, 73, 71.5, 70)],
  ['Arun', 'bodyfat', [94, 91, 88, 85].map(waistCm => ({ waistCm, neckCm: 38 }))],
  [
    'Arun',
    'calories',
    [1.2, 1.375, 1.55].map(activityFactor => ({ activityFactor, weightKg: 70 })),
  ],
  ['Meera', 'bmi', weights(65, 63.5, 62, 61.5)],
  ['Meera', 'bmr', weights(62, 61.5)],
  ['Raghav', 'bmi', weights(76, 76.5, 75)],
  ['Diya', 'bmi', weights(26, 26.5, 27)],
];

/** Some months of results for Meera Nadkar's family. */
export const loadMetrics = async context => {
  const { database, clock } = context;
  const user = await findUserByPhone(database, TEST_LOGINS.patient.phone);
  if ((await listMetrics(database, user.id, {})).total > 0) return;

  const family = await listMembers(database, user.id);
  for (const [firstName, kind, entries] of SERIES) {
    const { id, dob, sex, heightCm } = family.find(({ name }) => name.startsWith(firstName));
    for (const [i, entry] of entries.entries()) {
      const createdAt = before(clock.now(), (30 * (entries.length - i) - 27) * DAY);
      const inputs = { ...entry, sex, heightCm, age: ageAt(dob, createdAt) };
      await saveMetric(context, user, { memberId: id, kind, inputs, createdAt });
    }
  }
};
