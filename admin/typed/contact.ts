import { complain } from '../Complaint';
import { compactOf, saysNone, textOf, type Cell } from './text';

const MAX_PHOTOS = 10;
const MAX_ADDRESS_LENGTH = 500;

/** Any Korean number that a venue answers, with hyphens. */
export function readVenuePhone(cell: Cell) {
  const digits = compactOf(cell)
    .replace(/[().\u2010-\u2015-]/g, '')
    .replace(/^\+820?/, '0');
  const groups =
    /^(02|050\d|0[13-8]\d)(\d{3,4})(\d{4})$/.exec(digits) ?? /^(1[568]\d\d)(\d{4})$/.exec(digits);
  if (groups) return groups.slice(1).join('-');
  return /^[1-9]\d{7,10}$/.test(digits)
    ? complain('has lost its leading 0; write it with hyphens, such as 053-000-0012')
    : complain('is not one telephone number with its area code, such as 053-000-0012');
}

export function readPhotos(cell: Cell) {
  if (saysNone(cell)) return [];
  const addresses = textOf(cell).split(/[ ,;]+(?=https?:)| /i);
  if (!addresses.every((address) => /^https:\/\//i.test(address) && URL.canParse(address))) {
    complain('is not https:// addresses separated by spaces');
  }
  const photos = [...new Set(addresses.map((address) => new URL(address).href))];
  if (photos.length > MAX_PHOTOS || photos.some((photo) => photo.length > MAX_ADDRESS_LENGTH)) {
    complain(`is past the limit of ${MAX_PHOTOS} addresses of ${MAX_ADDRESS_LENGTH} characters each`);
  }
  return photos;
}
