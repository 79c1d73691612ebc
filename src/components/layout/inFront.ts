import { createContext } from 'react';

/** False in a screen that another covers. */
export const InFront = createContext(true);
