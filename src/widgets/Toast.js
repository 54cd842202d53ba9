import { createContext, use, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii } from '../globalStyles';
import { Text } from './Text';

const ToastContext = createContext(null);

/** Gives `toast(text)`, for a success that the screen does not already show. */
export const useToast = () => use(ToastContext);

export const ToastHost = ({ children }) => {
  const [text, setText] = useState(null);
  const toast = useCallback(message => {
    AccessibilityInfo.announceForAccessibility(message);
    setText(message);
  }, []);

  return (
    <ToastContext value={toast}>
      {children}
      {text && (
        <Snackbar
          key={text}
          visible
          duration={3000}
          onDismiss={() => setText(null)}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          <Text color="surface">{text}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  // Above a tab bar or a footer's button.
  wrapper: { bottom: 76, alignItems: 'center' },
  toast: { width: '92%', maxWidth: 480, borderRadius: radii.control, pointerEvents: 'none' },
});
