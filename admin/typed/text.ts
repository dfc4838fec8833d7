// The readers in this folder take a value as people type it. Each complaint completes the sentence "It …".
import { complain } from '../Complaint';

/** A spreadsheet's dates and times are `Date`s whose UTC fields are what the cell shows. */
export type Cell = string | number | Date;

export const textOf = (cell: Cell) =>
  (cell instanceof Date ? (cell.toJSON() ?? '') : String(cell))
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** For matching: full-width characters and capitals folded, and no spaces. */
export const compactOf = (cell: Cell) => textOf(cell).normalize('NFKC').toLowerCase().replaceAll(' ', '');

export const isEmpty = (cell: Cell) => textOf(cell) === '';
export const saysNone = (cell: Cell) => /^(|[-–—x]|없음|none)$/.test(compactOf(cell));

export const readText = (maxLength: number) => (cell: Cell) => {
  const text = textOf(cell);
  if (!text) complain('is empty');
  if (cell instanceof Date) complain('is a date; format the cell as text and type it again');
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(text)) complain('is a spreadsheet error');
  if (/[\p{Cc}\ufffd]/u.test(text)) complain('holds a damaged or control character; type it again');
  if ([...text].length > maxLength) complain(`is longer than ${maxLength} characters`);
  return text;
};
