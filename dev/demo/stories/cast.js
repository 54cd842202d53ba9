/** The demo's people and things, by the names that the stories know them by. */
import { found } from '../../../rules/Problem.js';
import { identifier, sql } from '../../../server/database/sql.js';
import { findUser, findUserByPhone } from '../../../server/queries/users.js';
import { TEST_LOGINS } from '../testLogins.js';

export const named = async ({ database }, table, name) =>
  found(
    await database.one(sql`select * from ${identifier(table)} where name = ${name} order by id`)
  );

/** A family member's id, and the account that acts for them. */
export const patientNamed = async (context, name) => {
  const { id, ownerId } = await named(context, 'members', name);
  return { memberId: id, caller: await findUser(context.database, ownerId) };
};

/** One of the test logins, as a caller. */
export const staffMember = async ({ database }, login) =>
  findUser(database, (await findUserByPhone(database, TEST_LOGINS[login].phone)).id);
