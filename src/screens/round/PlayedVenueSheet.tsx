// Where a round was played: a venue from earlier rounds, any other by search, or none.
import { Field } from '@/components/controls/Field';
import { OptionRow } from '@/components/controls/OptionRow';
import { Words } from '@/components/controls/Words';
import { Loaded } from '@/components/layout/Loaded';
import { Sheet } from '@/components/layout/Sheet';
import { useLogbook } from '@/hooks/round/useLogbook';
import { useVenueSearch } from '@/hooks/venue/useVenueSearch';
import { useWording } from '@/i18n/useWording';
import type { Outing } from '@domain/round/draft';
import magnify from '@iconify-icons/mdi/magnify';
import { useState } from 'react';

const MOST_SHOWN = 8;

type Place = Pick<Outing, 'venueId' | 'venueName'>;

interface PlayedVenueSheetProps {
  selected: Place;
  onSelect(place: Place): void;
  onClose(): void;
}

export function PlayedVenueSheet({ selected, onSelect, onClose }: PlayedVenueSheetProps) {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const venues = useVenueSearch(typed);
  const { known } = useLogbook();
  const familiar = new Map(
    [selected, ...known].flatMap((place) => (place.venueId ? [[place.venueId, place]] : [])),
  );

  const option = ({ venueId, venueName }: Place, address?: string) => (
    <OptionRow
      key={venueId ?? ''}
      label={venueName ?? t('round.noVenue')}
      detail={address}
      selected={venueId === selected.venueId}
      onPress={() => onSelect({ venueId, venueName })}
    />
  );
  return (
    <Sheet title={t('round.pickVenue')} onClose={onClose}>
      <Field label={t('round.searchVenue')} icon={magnify} autoCorrect={false} onChangeText={setTyped} />
      {typed.trim() ? (
        <Loaded from={venues} cards={1}>
          {(found) =>
            found.length > 0 ? (
              found
                .slice(0, MOST_SHOWN)
                .map(({ id, listing }) => option({ venueId: id, venueName: listing.name }, listing.address))
            ) : (
              <Words soft>{t('round.noVenueFound')}</Words>
            )
          }
        </Loaded>
      ) : (
        [...familiar.values()].slice(0, MOST_SHOWN).map((place) => option(place))
      )}
      {option({ venueId: null, venueName: null })}
    </Sheet>
  );
}
