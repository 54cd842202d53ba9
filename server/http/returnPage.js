import { hash } from 'node:crypto';

import { RETURN_PAGE_WORDS } from '../localization/returnPageWords.js';

const STYLE = `
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #f4f7fc;
    color: #252b33; font: 16px/24px 'Noto Sans', system-ui, sans-serif; text-align: center }
  main { max-width: 320px; margin: 16px; padding: 32px 24px 16px; background: #fff;
    border: 1px solid #d8e1ee; border-radius: 20px }
  svg { width: 40px; padding: 20px; border-radius: 30px 4px; background: #e0ecfb; fill: none;
    stroke: #1f5a96; stroke-width: 2.2; stroke-linecap: round; stroke-linejoin: round }
  .paid { background: #e3f4e9; stroke: #17703f }
  h1 { margin: 16px 0 8px; font-size: 24px; line-height: 32px }
  p { margin: 0 0 16px; color: #535e6c; text-wrap: balance }
  a { display: block; margin: 24px 0 12px; padding: 14px; border-radius: 8px; background: #c8450f;
    color: #fff; font-weight: 600; text-decoration: none }`;

const POLICY = `default-src 'none'; style-src 'sha256-${hash('sha256', STYLE, 'base64')}'; frame-ancestors 'none'`;

const TICK =
  '<svg class="paid" viewBox="0 0 24 24" aria-hidden="true"><path d="m4 13 5 5L20 7"/></svg>';
const CLOCK =
  '<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 3"/></svg>';
const MARKS = { order: TICK, teleconsult: TICK };

/** The page between the processor and the app. It holds nothing from the request. */
export const sendReturnPage = (reply, { outcome, language }) => {
  const {
    back,
    close,
    [outcome]: [title, line],
  } = RETURN_PAGE_WORDS[language];
  return reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY)
    .send(`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main>
  ${MARKS[outcome] ?? CLOCK}
  <h1>${title}</h1>
  <p>${line}</p>
  <a href="kushal://">${back}</a>
  <p>${close}</p>
</main>
</html>`);
};
