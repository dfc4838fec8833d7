import { Choice } from '@/components/controls/Choice';
import { Field } from '@/components/controls/Field';
import { AskFirst } from '@/components/layout/AskFirst';
import { Fact } from '@/components/layout/Fact';
import { Grid } from '@/components/layout/Grid';
import { Button } from '@/components/controls/Button';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { paidAtCounter } from '@domain/booking/balance';
import { isLive } from '@domain/booking/lifecycle';
import type { Booking } from '@domain/records/booking';
import { cancelReason, MAX_CANCEL_REASON } from '@domain/staff/typed';
import { useState } from 'react';
import * as v from 'valibot';

const USUAL_REASONS = ['asked', 'broken', 'venue', 'mistake'] as const;

/** The venue's cancellation. A typed reason is kept if the question is closed. */
export function CancelAtVenue({ booking }: { booking: Booking }) {
  const { t, say } = useWording();
  const cancel = useCall('cancelAtVenue');
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const hasReason = v.safeParse(cancelReason, reason).success;
  const atCounter = paidAtCounter(booking);

  function submit() {
    setSubmitted(true);
    if (hasReason) void cancel.run({ bookingId: booking.id, reason });
  }

  return (
    <>
      <Button
        kind="destructive"
        label={t(isLive(booking) ? 'staff.cancel.open' : 'staff.cancel.refundOnly')}
        onPress={() => setAsking(true)}
        needsServer
      />
      {asking && (
        <AskFirst
          question={t('booking.cancelQuestion')}
          consequence={t('staff.cancel.consequence')}
          confirm={{
            label: t('booking.confirmCancel'),
            onPress: submit,
            busy: cancel.busy,
            needsServer: true,
          }}
          error={cancel.error}
          onClose={() => setAsking(false)}
        >
          {atCounter > 0 && <Fact total label={t('staff.money.refundDue')} value={say.won(atCounter)} />}
          <Grid columns={2} minWidth={110}>
            {USUAL_REASONS.map((key) => t(`staff.cancel.reasons.${key}`)).map((usual) => (
              <Choice
                key={usual}
                label={usual}
                selected={usual === reason}
                onPress={() => setReason(usual)}
              />
            ))}
          </Grid>
          <Field
            label={t('staff.cancel.reason')}
            value={reason}
            onChangeText={setReason}
            returnKeyType="done"
            error={
              submitted && !hasReason ? t('staff.cancel.reasonNeeded', { most: MAX_CANCEL_REASON }) : null
            }
          />
        </AskFirst>
      )}
    </>
  );
}
