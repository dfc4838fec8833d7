import { useLiveRecord } from '../useLive';

export const useVenue = (id: string | null) => useLiveRecord('venues', id);
