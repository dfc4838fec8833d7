import { useWording } from '@/i18n/useWording';
import { MAX_GAMES, MAX_HEADCOUNT } from '@domain/booking/limits';
import { Stepper } from '../controls/Stepper';
import { Card } from '../layout/Card';

interface Size {
  games: number;
  headcount: number;
}

/** How many games, and how many people. */
export function PartySize({ games, headcount, onChange }: Size & { onChange(change: Partial<Size>): void }) {
  const { t, say } = useWording();
  return (
    <Card gap="m">
      <Stepper
        label={t('booking.games')}
        value={games}
        shown={say.games(games)}
        max={MAX_GAMES}
        onChange={(next) => onChange({ games: next })}
      />
      <Stepper
        label={t('booking.headcount')}
        value={headcount}
        shown={say.people(headcount)}
        max={MAX_HEADCOUNT}
        onChange={(next) => onChange({ headcount: next })}
      />
    </Card>
  );
}
