// How long a game takes, and what it costs.
import { Field } from '@/components/controls/Field';
import { Stepper } from '@/components/controls/Stepper';
import { Card } from '@/components/layout/Card';
import { useWording } from '@/i18n/useWording';
import type { Grade } from '@domain/records/venue';
import { parseWon } from '@domain/staff/typed';
import { GAME_MINUTES, GAME_PRICE, gamePrice } from '@domain/staff/venueSettings';
import { useState } from 'react';
import * as v from 'valibot';
import { SettingSheet, type SettingProps } from './SettingSheet';

const MINUTES_A_STEP = 5;

export function GameLengthSheet(props: SettingProps) {
  const { t } = useWording();
  const [minutesPerGame, setMinutes] = useState(props.venue.minutesPerGame);
  return (
    <SettingSheet {...props} title={t('staff.settings.gameLength')} change={() => ({ minutesPerGame })}>
      <Card>
        <Stepper
          label={t('booking.time')}
          value={minutesPerGame}
          shown={t('staff.minutes', { count: minutesPerGame })}
          {...GAME_MINUTES}
          step={MINUTES_A_STEP}
          onChange={setMinutes}
        />
      </Card>
    </SettingSheet>
  );
}

export function PriceSheet({ grade, ...props }: SettingProps & { grade: Grade }) {
  const { t, say } = useWording();
  const [typed, setTyped] = useState(String(props.venue.pricePerGame[grade] ?? ''));
  const [submitted, setSubmitted] = useState(false);
  const price = parseWon(typed);
  const isPrice = v.is(gamePrice, price);
  const limits = t('staff.settings.priceWrong', {
    min: say.won(GAME_PRICE.min),
    max: say.won(GAME_PRICE.max),
  });

  function change() {
    setSubmitted(true);
    return isPrice ? { pricePerGame: { [grade]: price } } : null;
  }

  return (
    <SettingSheet
      {...props}
      title={t('staff.settings.priceOf', { grade: t(`units.grades.${grade}`) })}
      change={change}
    >
      <Field
        label={t('staff.settings.priceField')}
        size="title"
        value={typed}
        onChangeText={setTyped}
        inputMode="numeric"
        selectTextOnFocus
        hint={isPrice ? `${say.games(1)} ${say.won(price)}` : limits}
        error={submitted && !isPrice ? limits : null}
      />
    </SettingSheet>
  );
}
