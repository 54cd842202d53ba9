import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { fellThrough } from '../../../rules/appointments';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';
import { useIsOnline } from '../../widgets/useIsOnline';

/** The same doctor or test again, for the same member. */
export const RebookButton = ({ appointment }) => {
  const { t } = useTranslation('appointments');
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const { doctorId, labTestId, memberId, mode } = appointment;

  return (
    <Button
      kind={fellThrough(appointment) ? 'filled' : 'outlined'}
      label={t(fellThrough(appointment) ? 'rebook' : 'bookAgain')}
      disabled={!isOnline}
      onPress={() =>
        doctorId
          ? navigate(SCREENS.doctor, { doctorId, memberId, mode })
          : navigate(SCREENS.labCompare, { testId: labTestId, memberId })
      }
    />
  );
};
