import { createContext } from 'react';

/** True behind the lock screen, where nothing may open, speak or confirm. */
export const IsCoveredContext = createContext(false);

/** True while the app is in the background, from where it may come back locked. */
export const IsAwayContext = createContext(false);
