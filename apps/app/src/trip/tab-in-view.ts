import { createContext } from 'react';

/** False inside a tab that is mounted but hidden. */
export const TabInViewContext = createContext(true);
