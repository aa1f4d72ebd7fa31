import { createContext, useContext } from 'react';

export const PartsContext = createContext(null);

/** What the entry point handed to `createApp`. */
export const useParts = () => useContext(PartsContext);
