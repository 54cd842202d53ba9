import { readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';

import { indiaDate } from '../../rules/time.js';
import { sql } from '../../server/database/sql.js';
import { addRecord } from '../../server/operations/records/addRecord.js';

/** A one-page PDF that says `text`. */
export const pdfSaying = text => {
  const page = `BT /F1 18 Tf 40 780 Td (${text}) Tj ET`;
  return Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length ${page.length}>> stream
${page}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF
`);
};

/** A record with a real file: a prescription of the patient's "self" unless told otherwise. */
export const makeRecord = (world, patient, { bytes = pdfSaying('Made up'), ...fields } = {}) =>
  addRecord(world, patient, {
    memberId: patient.memberId,
    title: 'Blood pressure tablets',
    type: 'prescription',
    date: indiaDate(world.clock.now()),
    content: [bytes],
    ...fields,
  });

export const makeShare = (patient, record, doctor) =>
  patient.post('/shares', { recordId: record.id, doctorId: doctor.id });

/** The `{ body, headers }` of an upload. */
export const uploadForm = async ({
  bytes = pdfSaying('Made up'),
  name = 'paper.pdf',
  label = 'application/pdf',
  ...fields
} = {}) => {
  const form = new FormData();
  const all = { title: 'Lipid profile', type: 'report', date: '2027-01-05', ...fields };
  Object.entries(all).forEach(([field, value]) => form.append(field, value));
  form.append('file', new Blob([bytes], { type: label }), name);

  const encoded = new Response(form);
  return {
    headers: Object.fromEntries(encoded.headers),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
};

/** Posts an upload as `user`, who is an API client. */
export const upload = async (user, url, fields, moreHeaders) => {
  const { body, headers } = await uploadForm(fields);
  return user.post(url, body, { ...headers, ...moreHeaders });
};

/** The bytes of a copy of a record, through a link that `user` asks for. */
export const download = async (world, user, { id }, copy = 'original') =>
  world.anyone.get((await user.get(`/records/${id}/link?copy=${copy}`)).url);

/** The paths of the files in a world's store, or of one record's. */
export const storedFiles = async ({ settings }, { fileKey = '' } = {}) => {
  const entries = await readdir(settings.filesDir, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile() && entry.name.startsWith(fileKey))
    .map(({ parentPath, name }) => join(parentPath, name));
};

/** Runs `work` while the store's folder is gone, as when its disk is not mounted. */
export const withStoreDown = async ({ settings: { filesDir } }, work) => {
  await rename(filesDir, `${filesDir}-away`);
  await work().finally(() => rename(`${filesDir}-away`, filesDir));
};

/** Rows with no files, titled "Sugar reading 1" and so on, two a day going back from today. */
export const makeManyRecords = ({ database, clock }, patient, count) =>
  database.run(sql`
    insert into records (owner_id, member_id, title, type, date, file_key, mime, size_bytes, created_at)
    select ${patient.id}, ${patient.memberId}, 'Sugar reading ' || n, 'report',
      ${indiaDate(clock.now())}::date - n / 2, gen_random_uuid(), 'application/pdf', 1000, ${clock.now()}
    from generate_series(1, ${count}::int) n`);
