import { SCREENS } from '../../screenNames';
import { NoticesPage } from './NoticesPage';

export const noticesFlow = { screens: { [SCREENS.notices]: NoticesPage } };
