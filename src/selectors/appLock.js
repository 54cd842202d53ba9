import { selectUser } from './session';

export const selectIsLockOn = state => state.appLock.userIds.includes(selectUser(state)?.id);

export const selectIsLockPassed = ({ appLock }) => appLock.isPassed;
