import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Heading } from '@/components/layout/Heading';
import { ListFrame } from '@/components/layout/ListFrame';
import { DraftRow } from '@/components/round/DraftRow';
import { RoundRow } from '@/components/round/RoundRow';
import { StatsSummary } from '@/components/round/StatsSummary';
import { useLogbook, useTrimLogbookOnLeave } from '@/hooks/round/useLogbook';
import { useRoundDrafts } from '@/hooks/round/useRoundDrafts';
import { useSendOutbox } from '@/hooks/round/useRoundOutbox';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { Round } from '@domain/records/round';
import chartLine from '@iconify-icons/mdi/chart-line';
import pencil from '@iconify-icons/mdi/pencil';
import { useNavigation } from '@react-navigation/native';

export function StatsScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const { begun } = useRoundDrafts();
  const outbox = useSendOutbox();
  const { listed, known, count, stats, unsentIds, isWhole, server } = useLogbook(0);
  useTrimLogbookOnLeave();
  const unsent = unsentIds.length;
  const openRound = ({ id }: Round) => navigation.navigate('SavedRound', { roundId: id });
  const loadMore = () => void server.fetchNextPage({ cancelRefetch: false });

  return (
    <ListFrame
      title={t('round.title')}
      offlineNotice={unsent > 0 ? t('round.waitingNotice', { count: unsent }) : t('round.offline')}
      action={{ label: t('round.record'), icon: pencil, onPress: () => navigation.navigate('RoundSetup') }}
      items={{
        data: isWhole || listed.length > 0 ? listed : undefined,
        error: server.error,
        refetch: server.refetch,
        more:
          server.hasNextPage && listed.length < count
            ? { load: loadMore, busy: server.isFetching }
            : undefined,
      }}
      renderItem={(round) => (
        <RoundRow
          round={round}
          now={now}
          isBest={isWhole && round.id === stats?.best.id}
          isUnsent={unsentIds.includes(round.id)}
          onPress={() => openRound(round)}
        />
      )}
      empty={{ icon: chartLine, title: t('round.none'), detail: t('round.noneDetail') }}
    >
      {unsent > 0 && outbox.error && (
        <>
          <Callout tone="error">{t('round.sendFailed', { count: unsent })}</Callout>
          <Button label={t('round.sendAgain')} onPress={outbox.send} needsServer />
        </>
      )}
      {begun.map((draft) => (
        <DraftRow
          key={draft.id}
          draft={draft}
          isEdit={known.some(({ id }) => id === draft.id)}
          onPress={() => navigation.navigate('Scorecard', { roundId: draft.id })}
        />
      ))}
      {isWhole && count > 0 && <StatsSummary stats={stats} count={count} now={now} onOpen={openRound} />}
      {listed.length > 0 && <Heading>{t('round.list')}</Heading>}
    </ListFrame>
  );
}
