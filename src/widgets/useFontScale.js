import { useWindowDimensions } from 'react-native';

/** Android's largest, and what WCAG asks for. iOS goes on to 3.5, where a word outgrows the screen. */
export const MAX_FONT_SCALE = 2;

/** How much the phone's setting enlarges Kushal's text. */
export const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

/** Whether the phone enlarges text at all, so that a row holds less. */
export const useIsLargeText = () => useFontScale() > 1;
