import { useWording } from '@/i18n/useWording';
import { parsePoints } from '@domain/money/points';
import { useState } from 'react';
import { Button } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { Field } from '../controls/Field';
import { Fact } from '../layout/Fact';
import { Grid } from '../layout/Grid';
import { Sheet } from '../layout/Sheet';
import { Vacant } from '../layout/Vacant';

interface PointsSheetProps {
  balance: number;
  /** The balance, or what is left to pay if that is less. */
  most: number;
  used: number;
  onSelect(points: number): void;
  onClose(): void;
}

export function PointsSheet({ balance, most, used, onSelect, onClose }: PointsSheetProps) {
  const { t, say } = useWording();
  const [typed, setTyped] = useState(used > 0 ? String(used) : '');
  const [error, setError] = useState<string | null>(null);
  const limit = { points: say.points(most) };

  function select(points: number) {
    onSelect(points);
    onClose();
  }
  function selectTyped() {
    const points = parsePoints(typed);
    if (points === null) setError(t('payment.pointsNotANumber'));
    else if (points > most) setError(t('payment.pointsTooMany', limit));
    else select(points);
  }
  return (
    <Sheet title={t('payment.usePoints')} onClose={onClose}>
      <Fact label={t('wallet.myPoints')} value={say.points(balance)} />
      {balance === 0 && <Vacant title={t('payment.noPoints')} detail={t('wallet.howToEarn')} />}
      {balance > 0 && most === 0 && <Callout>{t('payment.nothingDue')}</Callout>}
      {most > 0 && (
        <>
          <Button kind="main" label={t('payment.useAllPoints', limit)} onPress={() => select(most)} />
          <Field
            label={t('payment.pointsToUse')}
            hint={t('payment.pointsHint', limit)}
            error={error}
            size="title"
            inputMode="numeric"
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setError(null);
            }}
            onSubmitEditing={selectTyped}
          />
          <Grid columns={2} minWidth={150}>
            <Button label={t('payment.useTypedPoints')} onPress={selectTyped} />
            <Button label={t('payment.useNone')} onPress={() => select(0)} />
          </Grid>
        </>
      )}
    </Sheet>
  );
}
