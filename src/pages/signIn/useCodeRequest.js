import { CODE } from '../../../rules/accounts';
import { SECOND } from '../../../rules/time';
import { useSendCodeMutation } from '../../api/account';

/**
 * `request(phone)` gives the seconds until another code can be asked for, or nothing if none is on
 * its way. "Too soon" means that one was just sent, which is as good as sending it.
 */
export const useCodeRequest = () => {
  const [sendCode, { error: problem }] = useSendCodeMutation();

  const request = async phone => {
    const { error } = await sendCode({ phone });
    if (!error) return CODE.resendWait / SECOND;
    return error.code === 'code_too_soon' ? error.details.retryAfterSeconds : undefined;
  };

  return { request, problem: problem?.code === 'code_too_soon' ? undefined : problem };
};
