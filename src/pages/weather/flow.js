import { SCREENS } from '../../screenNames';
import { WeatherPage } from './WeatherPage';

export const weatherFlow = { screens: { [SCREENS.weather]: WeatherPage } };
