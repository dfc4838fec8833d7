import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Problem } from '@/components/controls/Problem';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/layout/Fact';
import { Sheet } from '@/components/layout/Sheet';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { extraGameProblem, withOneMoreGame, type Floor } from '@domain/booking/rearrange';
import type { Booking } from '@domain/records/booking';
import { useState } from 'react';

interface ExtraGameSheetProps {
  booking: Booking;
  floor: Floor;
  onClose(): void;
}

export function ExtraGameSheet({ floor, onClose, ...live }: ExtraGameSheetProps) {
  const { t, say } = useWording();
  const add = useCall('addGame');
  // As it was when the sheet opened, so that a second try asks for the same game and not the next.
  const [booking] = useState(live.booking);
  const { games, end } = withOneMoreGame(booking);
  const problem = extraGameProblem(booking, floor);
  return (
    <Sheet title={t('staff.extraGame.open')} onClose={onClose}>
      <Card gap="s">
        <Fact label={t('booking.games')} value={`${say.games(booking.games)} → ${say.games(games)}`} />
        <Fact label={t('staff.extraGame.newEnd')} value={say.time(end)} />
        <Fact total label={t('staff.extraGame.price')} value={say.won(booking.pricePerGame)} />
      </Card>
      {problem ? (
        <Callout tone="error">
          {problem === 'bay-busy' ? t('staff.extraGame.moveFirst') : t(`refusals.${problem}`)}
        </Callout>
      ) : (
        <Problem error={add.error} />
      )}
      <Button
        kind="main"
        label={t('staff.extraGame.action')}
        onPress={async () => (await add.run({ bookingId: booking.id, games })) && onClose()}
        disabled={problem !== null}
        busy={add.busy}
        needsServer
      />
    </Sheet>
  );
}
