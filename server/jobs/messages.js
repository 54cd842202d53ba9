import { SECOND } from '../../rules/time.js';
import { sendMessages } from '../operations/notices/sendMessages.js';

export const jobs = [
  { name: 'send SMS', every: SECOND, run: context => sendMessages(context, 'sms', context.sms) },
  {
    name: 'send mail',
    every: SECOND,
    run: context => sendMessages(context, 'email', context.mail),
  },
];
