import { SCREENS } from '../../screenNames';
import { CodePage } from './CodePage';
import { SignInPage } from './SignInPage';

export const signInFlow = { screens: { [SCREENS.signIn]: SignInPage, [SCREENS.code]: CodePage } };
