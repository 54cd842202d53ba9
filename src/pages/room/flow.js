import { SCREENS } from '../../screenNames';
import { RoomPage } from './RoomPage';

export const roomFlow = { screens: { [SCREENS.room]: RoomPage } };
