import { Button } from '@/components/controls/Button';
import { Problem } from '@/components/controls/Problem';
import { Sheet } from '@/components/layout/Sheet';
import { useGuestContactForm } from '@/components/staff/useGuestContactForm';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import { localNumber } from '@domain/member/phone';
import type { BookingContact } from '@domain/records/booking';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { useState } from 'react';

export function GuestContactEditor({ contact: { id, name, phone } }: { contact: BookingContact }) {
  const { t } = useWording();
  const updateCall = useCall('updateGuestContact');
  const [isEditing, setIsEditing] = useState(false);
  // The form state lives outside the Sheet, so closing it keeps the input.
  const form = useGuestContactForm({ name: name ?? '', phone: localNumber(phone ?? '') });

  async function saveContact() {
    if (!form.validateFields()) return;
    const response = await updateCall.run({ bookingId: id, ...form.values });
    if (response) setIsEditing(false);
  }

  return (
    <>
      <Button
        icon={pencil}
        label={t('staff.guest.editContact')}
        onPress={() => setIsEditing(true)}
        needsServer
      />
      {isEditing && (
        <Sheet title={t('staff.guest.editContact')} onClose={() => setIsEditing(false)}>
          {form.fields}
          <Problem error={updateCall.error} />
          <Button
            kind="main"
            label={t('staff.settings.save')}
            onPress={saveContact}
            busy={updateCall.busy}
            needsServer
          />
        </Sheet>
      )}
    </>
  );
}
