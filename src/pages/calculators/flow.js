import { SCREENS } from '../../screenNames';
import { CalculatorsPage } from './CalculatorsPage';
import { HistoryPage } from './HistoryPage';

export const calculatorsFlow = {
  screens: { [SCREENS.calculators]: CalculatorsPage, [SCREENS.metricHistory]: HistoryPage },
};
