import { useMember } from '@/contexts/SessionContext';
import { serverNow } from '@/services/clock';
import { finishedRound, holesOf, nextEmptyHole, type RoundDraft } from '@domain/round/draft';
import { beatsBest } from '@domain/round/stats';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLogbook } from './useLogbook';
import { useRememberedPars } from './useRememberedPars';
import { useRoundDrafts } from './useRoundDrafts';
import { useQueueRoundChange } from './useRoundOutbox';

/** Back, or to Stats for a screen that was opened by a link. */
export function useLeaveRound() {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace('Stats'));
}

export function useScoreEntry(draft: RoundDraft) {
  const navigation = useNavigation();
  const leave = useLeaveRound();
  const member = useMember();
  const drafts = useRoundDrafts();
  const queue = useQueueRoundChange();
  const { stats, isWhole } = useLogbook();
  const remembered = useRememberedPars(draft);
  const [missingHole, setMissingHole] = useState<number | null>(null);
  const holes = holesOf(draft, remembered);

  function revise(edit: (draft: RoundDraft) => RoundDraft) {
    setMissingHole(null);
    drafts.revise(draft, edit);
  }

  async function save() {
    const round = finishedRound(draft, remembered, member.id, serverNow());
    if (!round) {
      const current = nextEmptyHole(draft) ?? draft.current;
      revise((card) => ({ ...card, current }));
      return setMissingHole(current);
    }
    const news = isWhole && beatsBest(round, stats) ? 'best' : 'saved';
    if (!(await queue.run({ id: round.id, round }))) return;
    navigation.dispatch(StackActions.popTo('SavedRound', { roundId: round.id, news }));
    drafts.discard(round.id);
  }

  function discard() {
    leave();
    drafts.discard(draft.id);
  }

  return {
    holes,
    hole: holes[draft.current]!,
    missingHole,
    saving: queue.busy,
    saveFailed: queue.error !== null,
    revise,
    save,
    discard,
  };
}
