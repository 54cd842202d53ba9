import { useSelector } from 'react-redux';

import { selectUser } from '../selectors/session';

export const useUser = () => useSelector(selectUser);
