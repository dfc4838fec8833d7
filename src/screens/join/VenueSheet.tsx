import { Callout } from '@/components/controls/Callout';
import { Field } from '@/components/controls/Field';
import { OptionRow } from '@/components/controls/OptionRow';
import { Loaded } from '@/components/layout/Loaded';
import { Sheet } from '@/components/layout/Sheet';
import { useVenueSearch } from '@/hooks/venue/useVenueSearch';
import { useWording } from '@/i18n/useWording';
import { mapLoaded } from '@/utils/loadable';
import { matching } from '@domain/venue/search';
import magnify from '@iconify-icons/mdi/magnify';
import { useState } from 'react';

const MOST_LISTED = 20;

/** Null means any. */
export type ChosenVenue = { id: string; name: string } | null;

interface Choosing {
  selectedId: string | undefined;
  onSelect(venue: ChosenVenue): void;
}

function VenueChoices({
  venues,
  selectedId,
  onSelect,
}: Choosing & { venues: ReturnType<typeof useVenueSearch> }) {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  return (
    <>
      <Field icon={magnify} label={t('together.board.venueSearch')} value={typed} onChangeText={setTyped} />
      <OptionRow label={t('together.board.anyVenue')} selected={!selectedId} onPress={() => onSelect(null)} />
      <Loaded from={mapLoaded(venues, (all) => matching(all, typed))} cards={1}>
        {(found) => (
          <>
            {found.slice(0, MOST_LISTED).map(({ id, listing: { name, address } }) => (
              <OptionRow
                key={id}
                label={name}
                detail={address}
                selected={id === selectedId}
                onPress={() => onSelect({ id, name })}
              />
            ))}
            {found.length === 0 && <Callout tone="booked">{t('together.board.noVenue')}</Callout>}
            {found.length > MOST_LISTED && <Callout>{t('together.board.moreVenues')}</Callout>}
          </>
        )}
      </Loaded>
    </>
  );
}

export function VenueSheet({ onClose, ...choosing }: Choosing & { onClose(): void }) {
  const { t } = useWording();
  return (
    <Sheet title={t('together.board.pickVenue')} onClose={onClose}>
      <VenueChoices venues={useVenueSearch('')} {...choosing} />
    </Sheet>
  );
}
