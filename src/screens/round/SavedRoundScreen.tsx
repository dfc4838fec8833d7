import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Tag } from '@/components/controls/Tag';
import { Words } from '@/components/controls/Words';
import { AskFirst } from '@/components/layout/AskFirst';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { Row } from '@/components/layout/Row';
import { FullCard } from '@/components/round/FullCard';
import { NewBest } from '@/components/round/NewBest';
import { outingWords, playDayWords, toParWords } from '@/components/round/roundWords';
import { useLogbook, useRound } from '@/hooks/round/useLogbook';
import { useRoundDrafts } from '@/hooks/round/useRoundDrafts';
import { useQueueRoundChange } from '@/hooks/round/useRoundOutbox';
import { useLeaveRound } from '@/hooks/round/useScoreEntry';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import type { Round } from '@domain/records/round';
import { holesOf, tallyOf } from '@domain/round/draft';
import checkCircle from '@iconify-icons/mdi/check-circle';
import bin from '@iconify-icons/mdi/delete-outline';
import pencil from '@iconify-icons/mdi/pencil';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

type News = 'saved' | 'best';

function SavedRound({ round, news }: { round: Round; news?: News }) {
  const wording = useWording();
  const { t, say } = wording;
  const navigation = useNavigation();
  const leave = useLeaveRound();
  const drafts = useRoundDrafts();
  const queue = useQueueRoundChange();
  const isUnsent = useLogbook().unsentIds.includes(round.id);
  const [asking, setAsking] = useState(false);
  const holes = holesOf(round);
  const strokes = t('round.strokes', { count: round.total });

  async function remove() {
    if (!(await queue.run({ id: round.id, round: null }))) return;
    leave();
    drafts.discard(round.id);
  }
  return (
    <PageFrame
      title={playDayWords(wording, round.playedAt, useNow())}
      corner={
        isUnsent ? (
          <Tag tone="muted">{t('round.waiting')}</Tag>
        ) : (
          t('round.cardCaption', { count: round.holes })
        )
      }
      offlineNotice={t(isUnsent ? 'round.waitingDetail' : 'round.offline')}
      action={
        news && { label: t('round.toStats'), onPress: () => navigation.dispatch(StackActions.popTo('Stats')) }
      }
    >
      {news === 'best' && <NewBest />}
      {news === 'saved' && <Callout icon={checkCircle}>{t('round.saved')}</Callout>}
      <Card tone="brand">
        <Row spread>
          <Words size="figure" color={palette.gold}>
            {strokes}
          </Words>
          <Words size="heading">{toParWords(wording, tallyOf(holes).toPar)}</Words>
        </Row>
        <Words>{outingWords(wording, round)}</Words>
      </Card>
      <FullCard holes={holes} />
      <Grid columns={2} minWidth={110}>
        <Button
          icon={pencil}
          label={t('round.edit')}
          onPress={() => navigation.navigate('Scorecard', { roundId: round.id })}
        />
        <Button kind="destructive" icon={bin} label={t('round.remove')} onPress={() => setAsking(true)} />
      </Grid>
      {asking && (
        <AskFirst
          question={t('round.removeQuestion')}
          consequence={t('round.removeConsequence', { date: say.date(round.playedAt), strokes })}
          confirm={{ label: t('round.confirmRemove'), onPress: remove, busy: queue.busy }}
          onClose={() => setAsking(false)}
        >
          {queue.error !== null && <Callout tone="error">{t('round.storageFailed')}</Callout>}
        </AskFirst>
      )}
    </PageFrame>
  );
}

export function SavedRoundScreen({ route }: StaticScreenProps<{ roundId: string; news?: News }>) {
  const { t } = useWording();
  return (
    <LoadedPage title={t('round.title')} from={useRound(route.params.roundId)}>
      {(round) => <SavedRound round={round} news={route.params.news} />}
    </LoadedPage>
  );
}
