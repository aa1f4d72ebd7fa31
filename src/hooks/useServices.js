import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** `{ api, refreshSession, session }`, for hooks. Screens go through a hook that names what they need. */
export const useServices = () => useContext(ServicesContext);
