import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useBiometricCheck } from '../../hooks/useBiometricCheck';
import { useUser } from '../../hooks/useUser';
import { lockSwitched } from '../../reducers/appLock';
import { selectIsLockOn } from '../../selectors/appLock';
import { selectAppState } from '../../selectors/device';
import { useServices } from '../../services/ServicesContext';

/** The props of the app lock's ToggleRow. Switching it either way needs biometrics. */
export const useAppLockSwitch = () => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const { biometrics } = useServices();
  const confirm = useBiometricCheck();
  const value = useSelector(selectIsLockOn);
  const user = useUser();
  const appState = useSelector(selectAppState);
  const [isAvailable, setIsAvailable] = useState(true);

  // Asked again on coming back, perhaps from enrolling a finger.
  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable);
  }, [biometrics, appState]);

  return {
    value,
    disabled: !isAvailable,
    subtitle: t(isAvailable ? 'lock.switchHint' : 'lock.unavailable'),
    onChange: async isOn => (await confirm()) && dispatch(lockSwitched({ userId: user.id, isOn })),
  };
};
