// On a booking that has begun: the member's own rounds of it, and the way to the scorecard.
import { Button } from '@/components/controls/Button';
import { LinkRow } from '@/components/controls/LinkRow';
import { Card } from '@/components/layout/Card';
import { useLogbook } from '@/hooks/round/useLogbook';
import { useRoundDrafts } from '@/hooks/round/useRoundDrafts';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/i18n/useWording';
import type { Booking } from '@domain/records/booking';
import pencil from '@iconify-icons/mdi/pencil';
import { useNavigation } from '@react-navigation/native';

export function BookingScores({ booking: { id: bookingId, status, start } }: { booking: Booking }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const now = useNow();
  const rounds = useLogbook().known.filter((round) => round.bookingId === bookingId);
  const draft = useRoundDrafts().begun.find((begun) => begun.bookingId === bookingId);
  if (status === 'pending' || status === 'cancelled' || (status === 'confirmed' && now < start)) return null;
  return (
    <>
      {rounds.length > 0 && (
        <Card rows>
          {rounds.map(({ id, holes, total }) => (
            <LinkRow
              key={id}
              label={`${t('round.bookingScore')} · ${t('round.holes', { count: holes })}`}
              value={t('round.strokes', { count: total })}
              strong
              onPress={() => navigation.navigate('SavedRound', { roundId: id })}
            />
          ))}
        </Card>
      )}
      <Button
        icon={pencil}
        label={t(draft ? 'round.resume' : 'round.fromBooking')}
        onPress={() =>
          draft
            ? navigation.navigate('Scorecard', { roundId: draft.id })
            : navigation.navigate('RoundSetup', { bookingId })
        }
      />
    </>
  );
}
