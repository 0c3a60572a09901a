import { createContext } from 'react';

/** Replaces the minimum width and height of every control inside a provider. */
export const MinTouchTargetContext = createContext<number | undefined>(undefined);
