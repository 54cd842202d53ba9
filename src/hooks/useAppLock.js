import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { lockPassed } from '../reducers/appLock';
import { selectIsLockOn, selectIsLockPassed } from '../selectors/appLock';
import { selectAppState } from '../selectors/device';
import { useServices } from '../services/ServicesContext';

/** Gives `confirm()`: whether the phone's biometrics know the person who holds it. */
export const useBiometricCheck = () => {
  const { t } = useTranslation('records');
  const { biometrics } = useServices();
  return () => biometrics.confirm({ prompt: t('lock.prompt'), cancelLabel: t('common:cancel') });
};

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
