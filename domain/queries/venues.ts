import { select } from '../query';

export const shownVenues = () => select('venues', { where: [['hidden', '==', false]] });
