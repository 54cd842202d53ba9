import ReactNativeBiometrics from 'react-native-biometrics';

export const biometrics = {
  isAvailable: () =>
    new ReactNativeBiometrics().isSensorAvailable().then(
      ({ available }) => available,
      () => false
    ),

  // The phone's passcode passes too, so that a wet finger never hides a record in a hospital.
  confirm: ({ prompt, cancelLabel }) =>
    new ReactNativeBiometrics({ allowDeviceCredentials: true })
      .simplePrompt({ promptMessage: prompt, cancelButtonText: cancelLabel })
      .then(
        ({ success }) => success,
        () => false
      ),
};
