import { indiaInstant } from '../../rules/time.js';
import { sql } from '../database/sql.js';

/** The condition that the instant in a column falls on a day in India. */
export const onDate = (column, date) =>
  sql`${column} >= ${indiaInstant(date)} and ${column} < ${indiaInstant(date, 24 * 60)}`;
