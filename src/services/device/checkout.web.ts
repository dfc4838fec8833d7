import type { Device } from '@domain/records/payment';

export const checkoutDevice = (): Device =>
  matchMedia('(pointer: coarse)').matches ? 'mobileWeb' : 'desktopWeb';

/** In the same tab, since browsers block a window that opens only after the server has answered. */
export async function openCheckout(url: string) {
  location.assign(url);
}
