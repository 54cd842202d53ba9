import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Whatever the entry point handed in; `interfaces.js` describes each part. */
export const useServices = () => useContext(ServicesContext);
