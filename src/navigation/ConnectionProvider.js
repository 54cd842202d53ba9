import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { connectionChanged } from '../reducers/device';
import { selectConnection } from '../selectors/connection';
import { useServices } from '../services/ServicesContext';
import { watchDevice } from '../sync/deviceSync';
import { ConnectionContext } from '../widgets/frameContexts';

/** Tells the widgets, which cannot see the store, about the connection and the server's clock. */
export const ConnectionProvider = ({ children }) => {
  const store = useStore();
  const services = useServices();
  const state = useSelector(selectConnection, shallowEqual);

  useEffect(() => watchDevice(store, services), [store, services]);

  const value = useMemo(() => {
    const onRetry = async () =>
      store.dispatch(connectionChanged(await services.connection.check()));
    return { ...state, onRetry };
  }, [state, store, services]);

  return <ConnectionContext value={value}>{children}</ConnectionContext>;
};
