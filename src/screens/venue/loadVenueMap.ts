/** The map, its libraries and its outlines stay out of the web's first download. */
export const loadVenueMap = () => import('./VenueMap');
