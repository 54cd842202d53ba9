import { sql, when } from '../database/sql.js';

/** A further condition: each word typed is somewhere in the text, in any order and letter case. */
export const mentions = (text, q = '') =>
  when(
    q.trim(),
    sql`and not exists (
      select from unnest(${q.trim().split(/\s+/)}::text[]) word
      where strpos(lower(${text}), lower(word)) = 0)`
  );
