import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { SCREENS } from '../../screenNames';
import { Button } from '../../widgets/Button';

/** The same doctor or test again, for the same member. */
export const RebookButton = ({ appointment: { status, doctorId, labTestId, memberId, mode } }) => {
  const { t } = useTranslation('appointments');
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const fellThrough = status === 'cancelled' || status === 'no_show';

  return (
    <Button
      kind={fellThrough ? 'filled' : 'outlined'}
      label={t(fellThrough ? 'rebook' : 'bookAgain')}
      disabled={!isOnline}
      onPress={() =>
        doctorId
          ? navigate(SCREENS.doctor, { doctorId, memberId, mode })
          : navigate(SCREENS.labCompare, { testId: labTestId, memberId })
      }
    />
  );
};
