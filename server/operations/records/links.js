import { found, Problem } from '../../../rules/Problem.js';
import { storedCopy } from '../../../rules/records.js';
import { after, MINUTE, msUntil } from '../../../rules/time.js';
import { insertRead } from '../../queries/recordReads.js';
import { findRecordFor } from '../../queries/records.js';
import { findUser } from '../../queries/users.js';
import { openClaims, sealClaims } from '../../secrets.js';
import { keyOfCopy, storedName, unseal } from './sealing.js';

const PURPOSE = 'record link';
const LINK_LIFETIME = 5 * MINUTE;

export const makeLink = async ({ database, clock, settings }, caller, recordId, wanted) => {
  const record = found(await findRecordFor(database, caller, recordId, clock.now()));
  const { copy, mime } = found(storedCopy(record, wanted));
  const expiresAt = after(clock.now(), LINK_LIFETIME);
  const token = sealClaims(settings, PURPOSE, { recordId, readerId: caller.id, copy, expiresAt });
  return { url: `${settings.publicUrl}/files?token=${token}`, mime, expiresAt };
};

/** A link's file, if whoever asked for the link may still open it. The read goes into the audit log. */
export const openLink = async ({ database, clock, files, settings }, token) => {
  const now = clock.now();
  const claims = openClaims(settings, PURPOSE, token);
  if (!claims || msUntil(claims.expiresAt, now) <= 0) throw new Problem('link_expired');

  const { recordId, readerId, copy } = claims;
  const reader = await findUser(database, readerId);
  const record = reader?.active && (await findRecordFor(database, reader, recordId, now));
  if (!record) throw new Problem('link_expired');

  const { role, partnerId } = reader;
  const isOwnList = copy === 'thumbnail' && readerId === record.ownerId;
  if (!isOwnList) await insertRead(database, { recordId, readerId, role, partnerId, at: now });

  const sealed = await files.get(storedName(record.fileKey, copy));
  return {
    mime: storedCopy(record, copy).mime,
    length: copy === 'original' ? record.sizeBytes : undefined,
    content: unseal(keyOfCopy(settings, record, copy), sealed),
  };
};
