// A chat as far back as it has been read: an unbroken run of messages, newest first.
import type { ChatMessage } from '../records/together';
import { CHAT_PAGE } from './limits';

export interface Transcript {
  messages: ChatMessage[];
  hasOlder: boolean;
}

export const messageTextOf = (typed: string) => typed.normalize('NFC').trim();

/** A page that does not reach what was known starts the run afresh, so that a gap is never hidden. */
export function withNewestPage(known: Transcript | undefined, page: ChatMessage[]): Transcript {
  const stored = page.filter(({ storedAt }) => storedAt !== null);
  const seam = known?.messages.findIndex(({ id }) => id === stored.at(-1)?.id) ?? -1;
  return known && seam >= 0
    ? { messages: [...stored, ...known.messages.slice(seam + 1)], hasOlder: known.hasOlder }
    : { messages: stored, hasOlder: page.length === CHAT_PAGE };
}

/** `page` was read from after `cursor`, and is dropped if the run no longer ends there. */
export const withOlderPage = (known: Transcript, cursor: ChatMessage, page: ChatMessage[]): Transcript =>
  known.messages.at(-1)?.id === cursor.id
    ? { messages: [...known.messages, ...page], hasOlder: page.length === CHAT_PAGE }
    : known;
