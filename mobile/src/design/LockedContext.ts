import { createContext } from 'react';

/** True while the lock screen shows. A native modal would render above it, so each one closes. */
export const LockedContext = createContext(false);
