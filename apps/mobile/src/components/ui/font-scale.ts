import { createContext } from 'react';

/** The most that the text inside a provider grows with the system font scale. */
export const MaxFontScaleContext = createContext(Infinity);
