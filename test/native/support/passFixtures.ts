import { newPass } from '@domain/money/passes';
import { member, NOW, venue } from './openApp';

export const product = {
  id: 'product',
  venueId: venue.id,
  venueName: venue.name,
  grade: 'standard',
  games: 10,
  price: 45000,
  validDays: 90,
  retired: false,
};
export const pass = newPass(product, { id: 'pass', userId: member.id, paymentId: null, code: '123456' }, NOW);
