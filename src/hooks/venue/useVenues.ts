import { shownVenues } from '@domain/queries/venues';
import { useLiveRecords } from '../useLive';

/** Every venue that is on show. */
export const useVenues = () => useLiveRecords(shownVenues());
