import { createContext } from 'react';

/**
 * True inside a sheet that is sliding away. `pointerEvents` is not enough there:
 * a second tap that landed while JavaScript was busy is still delivered.
 */
export const SheetClosingContext = createContext(false);
