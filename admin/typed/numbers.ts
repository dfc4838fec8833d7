import { complain } from '../Complaint';
import { textOf, type Cell } from './text';

// Korean Windows saves the won sign as a backslash.
export const WON = /^(₩|\\|krw)|(원|won|krw)$/gi;
export const MINUTES = /(분|min|minutes)$/gi;
export const PIECES = /(개|대|타석|석|실|게임|일|%)$/g;

const DECIMAL = /^[+-]?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;

function numberIn(cell: Cell, unit: RegExp) {
  const digits = textOf(cell).normalize('NFKC').replace(unit, '').trim();
  return DECIMAL.test(digits) ? Number(digits.replaceAll(',', '')) : NaN;
}

export const readWholeNumber =
  ({ min, max }: { min: number; max: number }, unit: RegExp) =>
  (cell: Cell) => {
    const value = numberIn(cell, unit);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    return complain(`is not a whole number from ${min.toLocaleString('en')} to ${max.toLocaleString('en')}`);
  };

export function readDegrees(cell: Cell) {
  const degrees = numberIn(cell, /°? ?[ne]?$/i);
  return Math.abs(degrees) <= 180
    ? degrees
    : complain('is not in decimal degrees with a point, such as 35.8582');
}
