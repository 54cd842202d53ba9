import { languageFor } from '../../rules/accounts';
import { accountApi } from '../api/account';
import { languagePicked } from '../reducers/preferences';
import { selectUser } from '../selectors/session';
import { isTimeToSync } from './moments';

/** Follows the phone's language until the user picks one, and tells the server, for SMS and mail. */
export const syncLanguage = listen =>
  listen({
    predicate: action => isTimeToSync(action) || languagePicked.match(action),
    effect: (action, { dispatch, getState, extra: { i18n, services } }) => {
      const language = getState().preferences.language ?? languageFor(services.device.language());
      const user = selectUser(getState());

      if (language !== i18n.language) i18n.changeLanguage(language);
      if (user && language !== user.language) {
        dispatch(accountApi.endpoints.editMe.initiate({ language }, { track: false }));
      }
    },
  });
