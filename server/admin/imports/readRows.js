import { causeOfRefusal, refuse } from '../Refusal.js';
import { tidy } from './cells/text.js';

const NOTHING = /^([-–—]*|NA|N\/A|n\/a|NULL|null)$/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|DIV\/0!|[A-Z]+!|#+)$/;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const LOST_LETTERS = /\?\?/;
const MOST_SHOWN = 40;

const quoted = text =>
  JSON.stringify(text.length > MOST_SHOWN ? `${text.slice(0, MOST_SHOWN)}…` : text);

const assertUndamaged = text => {
  if (FORMULA_ERROR.test(text)) refuse('is a spreadsheet’s error, not a value');
  if (LOST_LETTERS.test(text)) refuse('lost its letters when saved: save it as "CSV UTF-8"');
  if (ROUNDED_NUMBER.test(text)) {
    refuse('was rounded by a spreadsheet: format the column as text and type the digits again');
  }
};

/** Fills one field of `row`, and gives the fault if it cannot. */
const readCell = (row, { heading, field, optional, blank = NOTHING, read }, text) => {
  if (blank.test(text)) return optional ? undefined : `${heading} is missing`;

  const cause = causeOfRefusal(() => {
    assertUndamaged(text);
    row[field] = read(text);
  });
  return cause && `${heading} ${quoted(text)} ${cause}`;
};

/**
 * A separator that only ends a row is harmless, but can be told from one inside a value only where
 * the last column is never blank.
 */
const mayBeShifted = (cells, { columns, cells: { length } }) => {
  const endsInRequired = columns.some(({ at, optional }) => at === length - 1 && !optional);
  return cells.slice(length).some(cell => cell.trim() || !endsInRequired);
};

/** Sheet rows as `{ line, faults, ...fields }`. A blank or faulty cell leaves its field out. */
export const readRows = async (tx, header, sheetRows) => {
  const columns = [];
  for (const column of header.columns) {
    const texts = sheetRows.map(({ cells }) => tidy(cells[column.at] ?? ''));
    columns.push({ ...column, texts, read: column.read ?? (await column.prepare(tx, texts)) });
  }

  return sheetRows.map(({ line, cells }, i) => {
    const row = { line };
    row.faults = columns.map(column => readCell(row, column, column.texts[i])).filter(Boolean);
    if (mayBeShifted(cells, header)) {
      row.faults = [
        `it has ${cells.length} cells under ${header.cells.length} headings: ` +
          'put quotation marks around a value that holds the separator',
      ];
    }
    return row;
  });
};
