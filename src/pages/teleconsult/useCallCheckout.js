import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { TELE_MODES } from '../../../rules/teleconsults';
import { usePlaceHoldMutation } from '../../api/teleconsults';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOtherApps } from '../../hooks/useOtherApps';
import { usePatientChoice } from '../../hooks/usePatientChoice';
import { useSubmit } from '../../hooks/useSubmit';
import { useWalletChoice } from '../../hooks/useWalletChoice';
import { SCREENS } from '../../screenNames';

/** The choices of a teleconsult's checkout, and `pay()`, which holds the slot and opens its payment. */
export const useCallCheckout = ({ doctorId, slot, mode: firstMode, memberId }, pricePaise) => {
  const { navigate } = useNavigation();
  const { openPayPage } = useOtherApps();
  const patient = usePatientChoice({ memberId, offersCity: false });
  const wallet = useWalletChoice(pricePaise);
  const { submit, problem } = useSubmit(usePlaceHoldMutation());

  const modes = slot?.mode === 'audio' ? ['audio'] : TELE_MODES;
  const [mode, setMode] = useState(modes.includes(firstMode) ? firstMode : modes[0]);
  const [reason, setReason] = useState('');
  const [consent, setConsent] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const guard = useLeaveGuard(reason.trim() !== '' && !isHeld);

  const pay = async () => {
    setWasTried(true);
    if (!consent || !(await patient.introduce())) return;

    const { data: hold } = await submit({
      ...(slot ? { slotId: slot.id } : { doctorId }),
      memberId: patient.member.id,
      mode,
      reason: reason.trim() || undefined,
      consent,
      pricePaise,
      useWallet: wallet.useWallet,
    });
    if (!hold) return;
    setIsHeld(true);
    navigate(SCREENS.teleconsultPayment, { known: hold });
    if (hold.payUrl) await openPayPage(hold.payUrl);
  };

  return {
    patient,
    wallet,
    guard,
    problem,
    pay,
    modes,
    mode: { value: mode, onChange: setMode },
    reason: { value: reason, onChange: setReason },
    consent: { value: consent, isMissing: wasTried && !consent, onChange: setConsent },
  };
};
