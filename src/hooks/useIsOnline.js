import { useSelector } from 'react-redux';

import { selectIsOnline } from '../selectors/device';

export const useIsOnline = () => useSelector(selectIsOnline);
