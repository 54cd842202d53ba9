import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { runImport } from '../../server/admin/imports/runImport.js';

export const sheetBytes = kind => readFileSync(new URL(`sheets/${kind}.csv`, import.meta.url));

export const sheetRows = kind =>
  Papa.parse(sheetBytes(kind).toString(), { header: true, skipEmptyLines: true }).data;

/** Runs the operator's import, and fails if it refuses any row. */
export const importBytes = async (context, kind, bytes) => {
  const [first] = (await runImport(context, kind, bytes)).refused;
  if (first) throw new Error(`Line ${first.line} of the demo ${kind} was refused: ${first.cause}`);
};

/** `rows` are objects whose keys are the kind's headings. */
export const importRows = (context, kind, rows) =>
  importBytes(context, kind, Buffer.from(Papa.unparse(rows)));
