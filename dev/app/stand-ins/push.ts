import type { Push } from '@/services/push';
import { randomUUID } from 'expo-crypto';
import { onDelivery } from '../stack';

const token = `stand-in-push-${randomUUID()}`;

export const standInPush: Push = {
  register: async () => token,
  onMessage: (listener) =>
    onDelivery((delivery) => {
      if (delivery.kind === 'push' && delivery.tokens.includes(token))
        listener({ notice: delivery.notice, opened: false });
    }),
};
