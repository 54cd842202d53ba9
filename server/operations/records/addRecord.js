import { found, Problem } from '../../../rules/Problem.js';
import { MAX_ACCOUNT_BYTES } from '../../../rules/records.js';
import { findMember } from '../../queries/members.js';
import { findRecordFor, insertRecord, measureRecords } from '../../queries/records.js';
import { lockUser } from '../../queries/users.js';
import { createOnce } from '../createOnce.js';
import { storeFile } from './storeFile.js';

/** Keeps a patient's file. `content` is an iterable of buffers, sync or async. */
export const addRecord = (context, caller, upload) =>
  storeFile(context, upload.content, async (tx, file) => {
    const { memberId, title, type, date } = upload;
    const now = context.clock.now();
    await lockUser(tx, caller.id);

    const id = await createOnce(tx, caller, async () => {
      found(await findMember(tx, caller.id, memberId));
      const { sizeBytes } = await measureRecords(tx, caller.id);
      if (sizeBytes + file.sizeBytes > MAX_ACCOUNT_BYTES) throw new Problem('records_full');

      const fields = { memberId, title: title.trim(), type, date };
      return insertRecord(tx, { ...fields, ...file, ownerId: caller.id, createdAt: now });
    });
    return found(await findRecordFor(tx, caller, id, now));
  });
