import { refuse } from '../Refusal.js';
import { plain } from './cells/text.js';
import { fieldOf } from './fieldOf.js';

const MOST_TITLE_ROWS = 50;

const headingKey = heading => plain(heading.replace(/\((in )?(rs\.?|inr|rupees|₹)\)/i, ''));

const listHeadings = columns => columns.map(({ heading }) => heading).join(', ');

/** Each column with the headings that it answers to, the surest first. */
export const withNames = (columns, renamings) => {
  const theirsFor = new Map(renamings.map(([theirs, ours]) => [plain(ours), theirs]));
  for (const [, ours] of renamings) {
    if (!columns.some(({ heading }) => plain(heading) === plain(ours))) {
      refuse(`--map names "${ours}", which is not one of: ${listHeadings(columns)}.`);
    }
  }
  const taken = renamings.map(([theirs]) => headingKey(theirs));

  return columns.map(each => {
    const column = { ...each, field: fieldOf(each) };
    const theirs = theirsFor.get(plain(column.heading));
    if (theirs) return { ...column, heading: theirs, needed: true, names: [headingKey(theirs)] };

    const names = [column.heading, ...(column.aliases ?? [])].map(plain);
    return { ...column, needed: !column.optional, names: names.filter(n => !taken.includes(n)) };
  });
};

export const mentionsAll = (columns, line) =>
  columns.every(({ needed, names }) => !needed || names.some(name => plain(line).includes(name)));

const placeColumns = (columns, { line, cells }) => {
  const keys = cells.map(headingKey);
  const placed = columns.map(column => {
    const name = column.names.find(each => keys.includes(each));
    return { ...column, at: keys.indexOf(name), lastAt: keys.lastIndexOf(name) };
  });
  return { line, cells, placed, missing: placed.filter(({ needed, at }) => needed && at < 0) };
};

const likeliestHeader = async (rows, columns) => {
  let best;
  for (let tried = 0; tried <= MOST_TITLE_ROWS && best?.missing.length !== 0; tried += 1) {
    const { done, value: row } = await rows.next();
    if (done) break;
    const candidate = placeColumns(columns, row);
    if (!best || candidate.missing.length < best.missing.length) best = candidate;
  }
  return best ?? refuse('The file is empty.');
};

/**
 * Takes rows up to the headings, past any title. Gives that row's `line` and `cells`, the `columns`
 * that it has, each with its place `at`, and the headings left `unread`.
 */
export const findHeader = async (rows, columns) => {
  const { line, cells, placed, missing } = await likeliestHeader(rows, columns);
  const present = placed.filter(({ at }) => at >= 0);

  if (present.length === 0) {
    refuse(
      `No line has the headings ${listHeadings(missing)}. Put them on line 1, with commas, ` +
        'semicolons or tabs between them, or name yours with --map "Their heading=ours".'
    );
  }
  if (missing.length > 0) {
    refuse(
      `Line ${line} has no column for: ${listHeadings(missing)}. ` +
        'Add it, or name yours with --map "Their heading=ours".'
    );
  }
  const doubled = present.filter(({ at, lastAt }) => at !== lastAt);
  if (doubled.length > 0) {
    refuse(`Line ${line} has more than one column for: ${listHeadings(doubled)}. Keep one.`);
  }

  const unread = cells.filter((cell, i) => cell.trim() && !present.some(({ at }) => at === i));
  return { line, cells, columns: present, unread };
};
