import { CODE } from '../../rules/accounts.js';
import { MINUTE } from '../../rules/time.js';
import { smsText } from '../localization/smsTemplates.js';

const TIMEOUT_MS = 4000;
const CODING = { plain: '0', unicode: '2' };

/** SMS through a gateway that speaks Kannel's sendsms protocol. Throws unless it took the message. */
export const createKannelSms = ({ smsUrl, smsUsername, smsPassword, smsSender, smsMetaData }) => ({
  send: async ({ to, template, details, language }) => {
    const text = smsText({ template, details, language });
    const metaData = smsMetaData[`${template}_${language}`];
    const response = await fetch(smsUrl, {
      method: 'POST',
      headers: {
        'content-type': 'text/plain; charset=UTF-8',
        'x-kannel-username': smsUsername,
        'x-kannel-password': smsPassword,
        'x-kannel-from': smsSender,
        'x-kannel-to': to,
        'x-kannel-coding': /^[ -~]*$/.test(text) ? CODING.plain : CODING.unicode,
        // A phone that was switched off must not get a code that no longer works.
        ...(details.code && { 'x-kannel-validity': CODE.lifetime / MINUTE }),
        ...(metaData && { 'x-kannel-meta-data': metaData }),
      },
      body: text,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The SMS gateway refused.'), {
        code: `sms_${response.status}`,
      });
    }
  },
});
