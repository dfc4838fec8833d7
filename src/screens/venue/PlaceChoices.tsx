// The ways to set the place, which Home and the search share.
import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/layout/Sheet';
import { RegionPicker } from '@/components/venue/RegionPicker';
import { placeWords } from '@/components/venue/venueWords';
import type { Place } from '@/hooks/venue/usePlace';
import { useWording } from '@/i18n/useWording';
import { openSystemSettings } from '@/services/device/location';
import type { Fix } from '@domain/venue/fix';
import type { Region } from '@domain/venue/regions';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import mapMarker from '@iconify-icons/mdi/map-marker';
import mapMarkerOff from '@iconify-icons/mdi/map-marker-off-outline';

export function PlaceButton({
  place: { region, point, pending },
  onPress,
}: {
  place: Place;
  onPress(): void;
}) {
  const wording = useWording();
  const { t } = wording;
  const unnamed = t(point || pending ? 'venue.place.nearMe' : 'venue.place.unset');
  const label = region ? placeWords(wording, region) : unnamed;
  return (
    <Button
      kind="plain"
      icon={mapMarker}
      trailingIcon={chevronDown}
      label={label}
      spoken={t('venue.place.change', { place: label })}
      onPress={onPress}
    />
  );
}

/** The only control that lets the system ask for permission. It always follows the words that say why. */
function LocateButton({ place, onAnswer }: { place: Place; onAnswer(fix: Fix): void }) {
  const { t } = useWording();
  const failed = place.trouble !== null && place.trouble !== 'unasked';
  return (
    <>
      <Words soft>{t('venue.place.why')}</Words>
      <Button
        icon={crosshairs}
        label={t(failed ? 'venue.place.tryLocationAgain' : 'venue.place.useLocation')}
        busy={place.finding}
        onPress={() => place.findMe({ mayAsk: true }).then(onAnswer)}
      />
      {place.trouble === 'blocked' && (
        <Button label={t('venue.place.openSettings')} onPress={openSystemSettings} />
      )}
    </>
  );
}

interface PlaceInvitationProps {
  place: Place;
  onPickRegion(): void;
  onNoPosition?(): void;
}

export function PlaceInvitation({ place, onPickRegion, onNoPosition }: PlaceInvitationProps) {
  const { t } = useWording();
  return (
    <Card gap="s">
      <Words size="heading">{t('venue.place.invitation')}</Words>
      <LocateButton place={place} onAnswer={({ point }) => !point && onNoPosition?.()} />
      <Button icon={mapMarker} label={t('venue.place.pickRegion')} onPress={onPickRegion} />
    </Card>
  );
}

/** The position first; once that has failed, the cause and the regions first. */
export function PlacePicker({ place, onPicked }: { place: Place; onPicked?(): void }) {
  const { t } = useWording();
  const failure = place.trouble === 'unasked' ? null : place.trouble;
  const locateButton = <LocateButton place={place} onAnswer={({ point }) => point && onPicked?.()} />;
  function choose(region: Region) {
    place.chooseRegion(region);
    onPicked?.();
  }
  const cause = failure && (
    <Callout tone="booked" icon={mapMarkerOff}>
      {t(`venue.place.troubles.${failure}`)}
    </Callout>
  );
  return (
    <RegionPicker
      selected={place.region}
      onChoose={choose}
      above={cause ?? locateButton}
      below={cause && locateButton}
    />
  );
}

export function PlaceSheet({ place, onClose }: { place: Place; onClose(): void }) {
  const { t } = useWording();
  return (
    <Sheet title={t('venue.place.title')} onClose={onClose}>
      <PlacePicker place={place} onPicked={onClose} />
    </Sheet>
  );
}
