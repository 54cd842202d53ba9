import { found } from '../../../rules/Problem.js';
import { indiaDate } from '../../../rules/time.js';
import { sql } from '../../../server/database/sql.js';
import { addRecord } from '../../../server/operations/records/addRecord.js';
import { shareRecord } from '../../../server/operations/shares/shareRecord.js';
import { drawPaper } from '../papers/drawPaper.js';
import { patientNamed, staffMember } from './cast.js';

export const upload = (at, who, title) =>
  async function* (context) {
    yield at;
    const { caller, memberId } = await patientNamed(context, who);
    await addRecord(context, caller, { ...(await drawPaper(title, who, indiaDate(at))), memberId });
  };

/** Shares a member's newest record of that title with the test doctor. */
export const share = (at, who, title) =>
  async function* (context) {
    yield at;
    const { caller, memberId } = await patientNamed(context, who);
    const { doctorId } = await staffMember(context, 'doctor');
    const recordId = await context.database.value(sql`
      select id from records where member_id = ${memberId} and title = ${title} order by id desc`);
    await shareRecord(context, caller, { recordId: found(recordId), doctorId });
  };
