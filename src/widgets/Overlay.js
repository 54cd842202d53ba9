import { use, useLayoutEffect, useState } from 'react';
import { Animated, Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { PlacementContext } from './frameContexts';

const FADE_IN = { toValue: 1, duration: 200, useNativeDriver: true };

/**
 * On iOS a Modal that opens as another closes never shows, and two that close together leave the
 * lower one on screen for good. So there an overlay is a plain view over the navigator.
 */
const OverNavigator = ({ onClose, children }) => {
  const [opacity] = useState(() => new Animated.Value(0));
  // A keyboard that the page below left up would cover a sheet.
  useLayoutEffect(() => void Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        onLayout={() => Animated.timing(opacity, FADE_IN).start()}
        style={[StyleSheet.absoluteFill, { opacity }]}
      >
        {children}
      </Animated.View>
    </Portal>
  );
};

const InOwnWindow = ({ label, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);

/**
 * Covers the whole app while mounted, but steps aside for a page that opens over its own. Android's
 * back button and VoiceOver's escape close it.
 */
export const Overlay = ({ onClose, ...overlay }) => {
  const Cover = Platform.OS === 'ios' ? OverNavigator : InOwnWindow;
  if (use(PlacementContext).isCovered) return null;

  return <Cover onClose={() => onClose()} {...overlay} />;
};
