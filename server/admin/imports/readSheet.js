import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { refuse } from '../Refusal.js';

const countBreaks = text => text.split('\n').length - 1;

/** The file's text with one kind of line end, whose places are added to `breaks`. */
async function* decode(bytes, breaks) {
  let [offset, previous] = [0, ''];
  for await (const piece of ReadableStream.from(bytes).pipeThrough(new TextDecoderStream())) {
    const isSplitBreak = previous.endsWith('\r') && piece.startsWith('\n');
    const text = piece.slice(isSplitBreak ? 1 : 0).replace(/\r\n?/g, '\n');

    for (const { 0: mark, index } of text.matchAll(/[\n\ufffd\0]/g)) {
      if (mark !== '\n') {
        refuse(
          `Line ${breaks.length + 1} is not UTF-8 text: the file is a workbook or is in another ` +
            'encoding. Save it as "CSV UTF-8".'
        );
      }
      breaks.push(offset + index);
    }
    [offset, previous] = [offset + text.length, piece];
    yield text;
  }
}

/** Papa Parse's results, a row at a time, and no faster than they are taken. */
const parse = (text, beforeFirstChunk) => {
  const results = new Readable({ objectMode: true, read: () => text.resume() });
  Papa.parse(text, {
    beforeFirstChunk,
    skipEmptyLines: 'greedy',
    step: result => results.push(result) || text.pause(),
    complete: () => results.push(null),
    error: error => results.destroy(error),
  });
  return results.on('close', () => text.destroy());
};

/**
 * The rows that hold anything, as `{ line, cells }`, of a CSV file given as buffers. They start at
 * the first line that `mayBeHeadings`, since a title would mislead the parser about the separator.
 */
export async function* readSheet(bytes, mayBeHeadings) {
  const breaks = [];
  let [passed, titleLength] = [0, 0];
  const dropTitle = start => {
    titleLength = [...start.matchAll(/.+/g)].find(([line]) => mayBeHeadings(line))?.index ?? 0;
    return start.slice(titleLength);
  };
  const results = parse(Readable.from(decode(bytes, breaks)), dropTitle);

  for await (const { data: cells, errors, meta } of results) {
    // The cursor is past the row's own line break, which is counted with the next row.
    while (breaks[passed] < titleLength + meta.cursor - 1) passed += 1;
    const line = passed + 1 - countBreaks(cells.join().replace(/\n$/, ''));

    // An open quote swallows the rows after it, so none of them can be trusted.
    if (errors.some(({ type }) => type === 'Quotes')) {
      refuse(`Line ${line} has a quotation mark that is not closed at the end of its cell.`);
    }
    yield { line, cells };
  }
}
