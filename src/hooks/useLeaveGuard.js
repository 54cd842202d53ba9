import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before a page with unsaved typing is left, however that is tried. Render
 * `<DiscardSheet guard={guard} />`, and call `guard.leave()` to go back after a save.
 */
export const useLeaveGuard = isDirty => {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setHeldAction(action)
  );

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    discard: () => {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    leave: () => {
      isSaved.current = true;
      navigation.goBack();
    },
  };
};
