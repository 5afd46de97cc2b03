import { createContext } from 'react';

/** How far below the top of the window the screens start, while a banner stands above them. */
export const ScreenOffset = createContext(0);
