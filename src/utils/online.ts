// Apart from contexts/, so that components can read it without reaching a service.
import { createContext, use } from 'react';

export const OnlineContext = createContext(true);
export const useOnline = () => use(OnlineContext);
