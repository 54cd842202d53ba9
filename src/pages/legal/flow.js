import { SCREENS } from '../../screenNames';
import { PrivacyPage, TermsPage } from './LegalPage';
import { SupportPage } from './SupportPage';

export const legalFlow = {
  screens: {
    [SCREENS.terms]: TermsPage,
    [SCREENS.privacy]: PrivacyPage,
    [SCREENS.support]: SupportPage,
  },
};
