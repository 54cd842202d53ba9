import { accountApi } from '../api/account';
import { sessionEnded } from '../api/events';

/** Revokes the token if the server can be reached, and wipes the phone either way. */
export const signOut = () => async dispatch => {
  await dispatch(accountApi.endpoints.endSession.initiate());
  dispatch(sessionEnded({ expired: false }));
};
