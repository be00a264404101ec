import { createContext } from 'react';

/** Takes the result of `useAssignment` to the list's cells without rendering the list. */
export const AssignmentContext = createContext(null);
