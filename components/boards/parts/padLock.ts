import { createContext } from 'react';

/** Disables every `PadKey` inside it. */
export const PadLock = createContext(false);
