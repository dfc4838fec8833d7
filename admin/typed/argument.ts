import { recordId } from '@domain/calls/contract';
import { parseMobile } from '@domain/member/phone';
import { calendarDay } from '@domain/staff/venueSettings';
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { complain, Complaint } from '../Complaint';

/** Lets a reader of cells read a command-line value, so that both take the same spellings. */
export const asArgument =
  <Value>(read: (typed: string) => Value) =>
  (typed: string) => {
    try {
      return read(typed);
    } catch (error) {
      throw error instanceof Complaint ? new InvalidArgumentError(`It ${error.message}.`) : error;
    }
  };

export const mobileArgument = asArgument(
  (typed) => parseMobile(typed) ?? complain('is not a mobile number of 010 and eight digits'),
);

export const idArgument = asArgument((typed) => (v.is(recordId, typed) ? typed : complain('is not an id')));

export const dayArgument = asArgument((typed) =>
  v.is(calendarDay, typed) ? typed : complain('is not a date such as 2027-03-31'),
);
