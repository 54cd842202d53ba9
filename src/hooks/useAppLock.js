import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { lockPassed } from '../reducers/appLock';
import { selectIsLockOn, selectIsLockPassed } from '../selectors/appLock';
import { selectAppState } from '../selectors/device';
import { useBiometricCheck } from './useBiometricCheck';

/** Whether records must be hidden. It asks for biometrics by itself as soon as they are wanted. */
export const useAppLock = isWanted => {
  const dispatch = useDispatch();
  const confirm = useBiometricCheck();
  const isOn = useSelector(selectIsLockOn);
  const isPassed = useSelector(selectIsLockPassed);
  const appState = useSelector(selectAppState);
  const isAsking = useRef(false);

  const unlock = async () => {
    if (isAsking.current) return;
    isAsking.current = true;
    if (await confirm()) dispatch(lockPassed());
    isAsking.current = false;
  };

  const onTimeToAsk = useEffectEvent(unlock);
  const isTimeToAsk = isWanted && isOn && !isPassed && appState !== 'background';
  useEffect(() => {
    if (isTimeToAsk) onTimeToAsk();
  }, [isTimeToAsk]);

  // iOS photographs an inactive app for its switcher.
  return { isLocked: isOn && (!isPassed || appState === 'inactive'), unlock };
};
