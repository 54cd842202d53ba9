import { sql, when } from '../database/sql.js';

/** A further condition: each word typed is somewhere in the text, in any order and letter case. */
export const mentions = (text, q = '') =>
  when(
    q.trim(),
    sql`and not exists (
      select from unnest(${q.trim().split(/\s+/)}::text[]) word
      where strpos(lower(${text}), lower(word)) = 0)`
  );

/** A row's phone as it is searched for: with its +91, and with a 0 in place of that. */
export const PHONE_SPELLINGS = sql`phone || ' ' || replace(phone, '+91', '0')`;
