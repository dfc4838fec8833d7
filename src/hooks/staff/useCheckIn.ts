import { call } from '@/services/firebase/calls';
import type { CallInput } from '@domain/calls';
import { recordId } from '@domain/calls/contract';
import { refuse, Refusal } from '@domain/refusal';
import { SECOND } from '@domain/time';
import { useRef, useState } from 'react';
import * as v from 'valibot';
import { useAction } from '../useAction';

// A camera reports a code several times a second for as long as it is in view.
const OUT_OF_VIEW = 3 * SECOND;

export function useCheckIn() {
  const [arrivedId, setArrivedId] = useState<string | null>(null);
  const lastSeen = useRef({ text: '', at: 0 });
  const { run, busy, error, reset } = useAction(async (ticket: CallInput<'checkIn'>) => {
    if ('bookingId' in ticket && !v.is(recordId, ticket.bookingId)) refuse('not-a-ticket');
    setArrivedId((await call('checkIn', ticket)).booking.id);
  });

  function byScan(text: string) {
    const isStillInView = text === lastSeen.current.text && Date.now() - lastSeen.current.at < OUT_OF_VIEW;
    if (busy && !isStillInView) return;
    lastSeen.current = { text, at: Date.now() };
    if (!isStillInView) void run({ bookingId: text });
  }

  return {
    arrivedId,
    busy,
    error,
    /** The venue's booking that was turned down, for staff to look into. */
    refusedId: error instanceof Refusal ? error.facts.bookingId?.toString() : undefined,
    byScan,
    byCode: (code: string) => run({ code }),
    reset() {
      reset();
      setArrivedId(null);
      lastSeen.current = { text: '', at: 0 };
    },
  };
}
