import { useNavigation } from '@react-navigation/native';

import { SECOND } from '../../rules/time';
import { useSharesInfiniteQuery } from '../api/shares';
import { SCREENS } from '../screenNames';
import { useNow } from '../widgets/useNow';
import { usePolling } from './usePolling';
import { useRefreshOnReturn } from './useRefreshOnReturn';

/** The props of PatientNotes. Shares are asked for often, since a patient makes them during a call. */
export const usePatientNotes = appointment => {
  const { memberId } = appointment;
  const { navigate } = useNavigation();
  const shares = useSharesInfiniteQuery(
    { memberId },
    { ...usePolling(5 * SECOND), skip: !memberId }
  );
  useRefreshOnReturn(shares);

  return {
    appointment,
    now: useNow(),
    shares,
    onOpen: recordId => navigate(SCREENS.document, { recordId }),
  };
};
