import { SECOND } from '../../rules/time.js';
import { removeDueFiles } from '../operations/records/removeDueFiles.js';

export const jobs = [
  { name: 'remove the files of deleted records', every: 2 * SECOND, run: removeDueFiles },
];
