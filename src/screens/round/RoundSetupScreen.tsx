import { Landscape } from '@/components/layout/Landscape';
import { LoadedPage } from '@/components/layout/LoadedPage';
import { PageFrame } from '@/components/layout/PageFrame';
import { useBooking } from '@/hooks/booking/useBookings';
import { useLogbook } from '@/hooks/round/useLogbook';
import { useRoundDrafts } from '@/hooks/round/useRoundDrafts';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import { radius } from '@/theme/metrics';
import { FULL_ROUND } from '@domain/records/round';
import type { Outing } from '@domain/round/draft';
import { dayOf } from '@domain/time';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OutingChoices } from './OutingChoices';

function RoundSetup({ booked }: { booked?: Partial<Outing> }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const drafts = useRoundDrafts();
  const [previous] = useLogbook().listed;
  const [chosen, setChosen] = useState(booked);
  const outing: Outing = {
    holes: FULL_ROUND,
    playedAt: dayOf(useNow()),
    bookingId: null,
    venueId: previous?.venueId ?? null,
    venueName: previous?.venueName ?? null,
    ...chosen,
  };
  const start = () =>
    navigation.dispatch(StackActions.replace('Scorecard', { roundId: drafts.start(outing) }));
  return (
    <PageFrame
      title={t('round.setupTitle')}
      corner={t('round.caption')}
      lead={<Landscape crop="banner" style={styles.picture} />}
      offlineNotice={t('round.offline')}
      action={{ label: t('round.start'), onPress: start }}
    >
      <OutingChoices outing={outing} onChange={(change) => setChosen({ ...chosen, ...change })} />
    </PageFrame>
  );
}

function SetupFromBooking({ bookingId }: { bookingId: string }) {
  const { t } = useWording();
  return (
    <LoadedPage title={t('round.caption')} from={useBooking(bookingId)}>
      {({ venueId, venueName, start }) => (
        <RoundSetup booked={{ bookingId, venueId, venueName, playedAt: dayOf(start) }} />
      )}
    </LoadedPage>
  );
}

export function RoundSetupScreen({ route }: StaticScreenProps<{ bookingId?: string } | undefined>) {
  const bookingId = route.params?.bookingId;
  return bookingId ? <SetupFromBooking bookingId={bookingId} /> : <RoundSetup />;
}

const styles = StyleSheet.create({ picture: { height: 170, borderRadius: radius.card } });
