import Papa from 'papaparse';

import { refuse } from '../Refusal.js';

const countBreaks = text => text.split('\n').length - 1;

const decode = bytes => {
  const text = new TextDecoder().decode(bytes).replace(/\r(?!\n)/g, '\n');
  const damageAt = text.search(/[\ufffd\0]/);
  if (damageAt < 0) return text;

  return refuse(
    `Line ${countBreaks(text.slice(0, damageAt)) + 1} is not UTF-8 text: the file is a workbook ` +
      'or is in another encoding. Save it as "CSV UTF-8".'
  );
};

/** One string a row takes a third of the memory of one a cell. `decode` lets no NUL through. */
class SheetRow {
  constructor(lastLine, cells) {
    this.joined = cells.join('\0');
    this.line = lastLine - countBreaks(this.joined.trimEnd());
  }

  get cells() {
    return this.joined.split('\0');
  }
}

/** The rows of a CSV file that hold anything, as `{ line, cells }`. */
export const readSheet = bytes => {
  const text = decode(bytes);
  const rows = [];
  let [offset, lastLine] = [0, 1];

  Papa.parse(text, {
    // The CR of a Windows line end is trimmed with the cell's spaces.
    newline: '\n',
    // Fast mode would hold a second copy of every line.
    fastMode: false,
    skipEmptyLines: 'greedy',
    step: ({ data: cells, errors, meta: { cursor } }) => {
      // The cursor is past the row's own line break, which is counted with the next row.
      lastLine += countBreaks(text.slice(offset, cursor - 1));
      offset = cursor - 1;
      const row = new SheetRow(lastLine, cells);

      // An open quote swallows the rows after it, so none of them can be trusted.
      if (errors.some(({ type }) => type === 'Quotes')) {
        refuse(`Line ${row.line} has a quotation mark that is not closed at the end of its cell.`);
      }
      rows.push(row);
    },
  });
  return rows.length > 0 ? rows : refuse('The file is empty.');
};
