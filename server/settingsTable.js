import { isIP } from 'node:net';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

const always = () => true;
const text = (expected, required) => ({ expected, required });

const itemsOf = value => value.split(/[\s,]+/).filter(Boolean);
const list = (expected, acceptsItem) => ({
  expected,
  accepts: value => itemsOf(value).every(acceptsItem),
  read: itemsOf,
  fallback: [],
});

const address = (...schemes) => ({
  expected: `an address that starts with ${schemes.map(scheme => `${scheme}://`).join(' or ')}`,
  accepts: value => schemes.includes(URL.parse(value)?.protocol.slice(0, -1)),
  read: value => value.replace(/\/+$/, ''),
});
const web = address('https', 'http');

const whole = (fallback, min, max) => ({
  expected: `a whole number from ${min} to ${max}`,
  accepts: value => /^\d+$/.test(value) && value >= min && value <= max,
  read: Number,
  fallback,
});

/** Every setting: what it must be, when it is required, how it is read and its default. */
export const SETTINGS = {
  DATABASE_URL: { ...address('postgres', 'postgresql'), required: always },
  DATABASE_POOL_SIZE: whole(10, 2, 500),
  PUBLIC_URL: {
    ...web,
    required: always,
    expected: 'the https address at which phones reach this server (http only on loopback)',
    accepts: value =>
      web.accepts(value) &&
      (value.startsWith('https:') || LOOPBACK.includes(new URL(value).hostname)),
  },
  SECRET_KEY: {
    ...text('64 hex digits, as from `openssl rand -hex 32`', always),
    accepts: value => /^[0-9a-f]{64}$/i.test(value),
  },
  HOST: { fallback: '127.0.0.1' },
  PORT: whole(4000, 0, 65535),
  TRUSTED_PROXIES: list('the addresses or ranges of your reverse proxies', item =>
    isIP(item.replace(/\/\d+$/, ''))
  ),
  ACCOUNT_REQUESTS_A_MINUTE: whole(1200, 300, 1e9),
  ADDRESS_REQUESTS_A_MINUTE: whole(6000, 1000, 1e9),
  LOG_LEVEL: {
    expected: `one of ${LOG_LEVELS.join(', ')}`,
    accepts: value => LOG_LEVELS.includes(value),
    fallback: 'info',
  },

  FILES_DIR: text('a folder for record files, unless S3_URL is set', env => !env.S3_URL),
  S3_URL: web,
  S3_BUCKET: text('the bucket for record files', env => env.S3_URL),
  S3_REGION: { fallback: 'us-east-1' },
  S3_ACCESS_KEY_ID: text('the file store’s access key', env => env.S3_URL),
  S3_SECRET_ACCESS_KEY: text('the file store’s secret key', env => env.S3_URL),

  SMS_URL: { ...web, expected: 'the gateway’s whole sendsms address', required: always },
  SMS_USERNAME: text('the gateway’s user name', always),
  SMS_PASSWORD: text('the gateway’s password', always),
  SMS_SENDER: text('your registered sender id', always),
  SMS_META_DATA: {
    expected: 'pairs of template=meta-data, with spaces between them',
    accepts: value => /^(\s*\w+=\S+)(\s+\w+=\S+)*\s*$/.test(value),
    read: value =>
      Object.fromEntries([...value.matchAll(/(\w+)=(\S+)/g)].map(pair => pair.slice(1))),
    fallback: {},
  },
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: text('the address that mail comes from'),

  RAZORPAY_API_URL: { ...web, fallback: 'https://api.razorpay.com/v1' },
  RAZORPAY_KEY_ID: text('the key id from Razorpay’s dashboard', always),
  RAZORPAY_KEY_SECRET: text('that key’s secret', always),
  RAZORPAY_WEBHOOK_SECRET: text('the secret that you gave the webhook', always),

  TURN_URLS: list('coturn’s turn: or turns: addresses', item => /^(turn|stun)s?:/.test(item)),
  TURN_SECRET: text('coturn’s static-auth-secret', env => env.TURN_URLS),

  OPERATOR_NAME: { fallback: 'Kushal' },
  SUPPORT_PHONE: {},
  SUPPORT_EMAIL: {},
  GRIEVANCE_OFFICER: {},
  GRIEVANCE_EMAIL: {},
};
