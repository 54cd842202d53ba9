import { readSettings } from '../../server/settings.js';

/** Made-up values for the settings that name outside services, which stand-ins replace. */
export const STAND_IN_ENVIRONMENT = {
  SMS_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  SMS_USERNAME: 'made-up-user',
  SMS_PASSWORD: 'made-up-password',
  SMS_SENDER: 'KUSHAL',
  RAZORPAY_API_URL: 'http://127.0.0.1:4100/v1',
  RAZORPAY_KEY_ID: 'rzp_test_made_up',
  RAZORPAY_KEY_SECRET: 'made-up-key-secret',
  RAZORPAY_WEBHOOK_SECRET: 'made-up-webhook-secret',
  SECRET_KEY: '0123456789abcdef'.repeat(4),
  SUPPORT_PHONE: '+919000000100',
  SUPPORT_EMAIL: 'support@kushal.example',
  GRIEVANCE_OFFICER: 'Ira Madhavkar',
  GRIEVANCE_EMAIL: 'grievance@kushal.example',
};

export const standInSettings = env => readSettings({ ...STAND_IN_ENVIRONMENT, ...env });
