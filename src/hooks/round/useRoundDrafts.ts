// Unfinished scorecards by round id, stored at every tap. An edit of a saved round is one too.
import { serverNow } from '@/services/clock';
import { blankDraft, type Outing, type RoundDraft } from '@domain/round/draft';
import { randomUUID } from 'expo-crypto';
import { useStoredValue } from '../useStoredValue';

const isBegun = (draft: RoundDraft) => Object.keys({ ...draft.strokes, ...draft.pars }).length > 0;

export function useRoundDrafts() {
  const [stored, setDrafts] = useStoredValue<RoundDraft[]>('roundDrafts');
  const change = (next: (drafts: RoundDraft[]) => RoundDraft[]) => setDrafts((drafts) => next(drafts ?? []));
  return {
    /** Those with something written on them. */
    begun: stored?.filter(isBegun) ?? [],
    find: (id: string) => stored?.find((draft) => draft.id === id),
    /** Returns the new round's id. */
    start(outing: Outing) {
      const draft = blankDraft(randomUUID(), outing, serverNow());
      change((drafts) => [draft, ...drafts.filter(isBegun)]);
      return draft.id;
    },
    /** `edit` gets the stored draft, which quick taps can put ahead of the one `shown`. */
    revise: (shown: RoundDraft, edit: (draft: RoundDraft) => RoundDraft) =>
      change((drafts) => [
        edit(drafts.find(({ id }) => id === shown.id) ?? shown),
        ...drafts.filter(({ id }) => id !== shown.id),
      ]),
    discard: (id: string) => change((drafts) => drafts.filter((draft) => draft.id !== id)),
  };
}
