// The scorecard: one tap a hole, for a new round or a saved one.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Choice } from '@/components/controls/Choice';
import { Words } from '@/components/controls/Words';
import { AskFirst } from '@/components/layout/AskFirst';
import { Fact } from '@/components/layout/Fact';
import { Grid } from '@/components/layout/Grid';
import { Heading } from '@/components/layout/Heading';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { Sheet } from '@/components/layout/Sheet';
import { HoleTiles } from '@/components/round/HoleTiles';
import { toParWords } from '@/components/round/roundWords';
import { StrokePad } from '@/components/round/StrokePad';
import { useRound } from '@/hooks/round/useLogbook';
import { useRoundDrafts } from '@/hooks/round/useRoundDrafts';
import { useScoreEntry } from '@/hooks/round/useScoreEntry';
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import { mapLoaded } from '@/utils/loadable';
import { PARS } from '@domain/records/round';
import { changeOuting, enterPar, enterStrokes, tallyOf, draftOf, type RoundDraft } from '@domain/round/draft';
import viewGrid from '@iconify-icons/mdi/view-grid-outline';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { OutingChoices } from './OutingChoices';

function ScoreEntry({ draft }: { draft: RoundDraft }) {
  const wording = useWording();
  const { t } = wording;
  const [open, setOpen] = useState<'allHoles' | 'discard' | null>(null);
  const { holes, hole, revise, save, discard, missingHole, saving, saveFailed } = useScoreEntry(draft);
  const { played, total, toPar } = tallyOf(holes);
  const isComplete = played === draft.holes;
  const title = t('round.hole', { number: hole.index + 1 });
  const prompt = t(isComplete ? 'round.allEntered' : 'round.howMany');
  const problem =
    missingHole === null
      ? saveFailed && t('round.storageFailed')
      : t('round.holeMissing', { number: missingHole + 1 });
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${prompt}`), [title, prompt]);

  function goTo(current: number) {
    revise((card) => ({ ...card, current }));
    setOpen(null);
  }
  return (
    <PageFrame
      title={title}
      corner={
        <Button
          kind="plain"
          icon={viewGrid}
          label={t('round.allHoles')}
          onPress={() => setOpen('allHoles')}
        />
      }
      besideTitle={
        <Words size="heading" color={palette.green}>
          {t('round.total', { count: total })}
        </Words>
      }
      // A notice that came and went with the signal would move the pad under a finger.
      offlineNotice={null}
      footer={
        problem ? (
          <Callout tone="error">{problem}</Callout>
        ) : (
          <View role="status">
            <Fact
              label={isComplete ? t('round.done') : title}
              value={`${t('round.total', { count: total })} · ${toParWords(wording, toPar)}`}
            />
          </View>
        )
      }
      action={{ label: t('round.save'), onPress: save, busy: saving }}
    >
      <HoleTiles nearby holes={holes} current={hole.index} onSelect={goTo} />
      <Grid columns={3} minWidth={48}>
        {PARS.map((par) => (
          <Choice
            key={par}
            label={t('round.par', { par })}
            selected={par === hole.par}
            onPress={() => revise((card) => enterPar(card, par))}
          />
        ))}
      </Grid>
      <Words bold color={isComplete ? palette.green : undefined}>
        {prompt}
      </Words>
      <StrokePad hole={hole} onEnter={(strokes) => revise((card) => enterStrokes(card, strokes))} />
      <Heading>{t('round.outing')}</Heading>
      <OutingChoices outing={draft} onChange={(change) => revise((card) => changeOuting(card, change))} />
      <Button kind="destructive" label={t('round.discard')} onPress={() => setOpen('discard')} />
      {open === 'allHoles' && (
        <Sheet title={t('round.pickHole')} onClose={() => setOpen(null)}>
          <HoleTiles holes={holes} current={hole.index} onSelect={goTo} />
        </Sheet>
      )}
      {open === 'discard' && (
        <AskFirst
          question={t('round.discardQuestion')}
          consequence={t('round.discardConsequence')}
          confirm={{ label: t('round.confirmDiscard'), onPress: discard }}
          onClose={() => setOpen(null)}
        />
      )}
    </PageFrame>
  );
}

export function ScoreEntryScreen({ route }: StaticScreenProps<{ roundId: string }>) {
  const { t } = useWording();
  const draft = useRoundDrafts().find(route.params.roundId);
  const saved = mapLoaded(
    useRound(route.params.roundId, { enabled: !draft }),
    (round) => round && draftOf(round),
  );
  return (
    <LoadedPage title={t('round.caption')} from={draft ? { ...saved, data: draft } : saved}>
      {(shown) => <ScoreEntry draft={shown} />}
    </LoadedPage>
  );
}
