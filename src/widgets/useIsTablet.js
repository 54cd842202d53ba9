import { useWindowDimensions } from 'react-native';

/** Whether there is room for a side rail, a table and its detail pane. */
export const useIsTablet = () => useWindowDimensions().width >= 960;
