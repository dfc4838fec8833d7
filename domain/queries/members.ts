import { select } from '../query';

export const phoneAccountOf = (userId: string) =>
  select('phoneAccounts', { where: [['userId', '==', userId]], limit: 1 });
