import { Button } from '@/components/controls/Button';
import { Problem } from '@/components/controls/Problem';
import { Sheet } from '@/components/layout/Sheet';
import { useCall } from '@/hooks/useCall';
import { useWording } from '@/i18n/useWording';
import type { Venue } from '@domain/records/venue';
import type { SettingsChange } from '@domain/staff/venueSettings';
import type { PropsWithChildren } from 'react';

export interface SettingProps {
  venue: Venue;
  /** Is given the ids of the bookings that the change leaves outside the hours. */
  onSaved(outsideHours: string[]): void;
  onClose(): void;
}

interface SettingSheetProps extends SettingProps {
  title: string;
  /** Called on Save. Null saves nothing. */
  change(): SettingsChange | null;
}

export function SettingSheet({
  venue,
  title,
  change,
  onSaved,
  onClose,
  children,
}: PropsWithChildren<SettingSheetProps>) {
  const { t } = useWording();
  const save = useCall('saveVenueSettings');

  async function submit() {
    const wanted = change();
    const answer = wanted && (await save.run({ venueId: venue.id, change: wanted }));
    if (!answer) return;
    onSaved(answer.outsideHours);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Problem error={save.error} />
      <Button kind="main" label={t('staff.settings.save')} onPress={submit} busy={save.busy} needsServer />
    </Sheet>
  );
}
