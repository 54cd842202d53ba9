import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Android's own dialog, opened once: the library's component resets it at every render. */
export const DateDialog = ({ options, doneLabel, cancelLabel, onPick, onDismiss }) => {
  const { mode } = options;
  const finish = useEffectEvent(date => (date ? onPick(date) : onDismiss()));
  const open = useEffectEvent(onClose =>
    DateTimePickerAndroid.open({
      ...options,
      positiveButton: { label: doneLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => onClose(date),
      onDismiss: () => onClose(null),
      onError: () => onClose(null),
    })
  );

  useEffect(() => {
    let isMounted = true;
    open(date => isMounted && finish(date));
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};
