import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Choice } from '@/components/controls/Choice';
import { Field } from '@/components/controls/Field';
import { Words } from '@/components/controls/Words';
import { Grid } from '@/components/layout/Grid';
import { Row } from '@/components/layout/Row';
import { regionWords } from '@/components/venue/venueWords';
import type { Place } from '@/hooks/venue/usePlace';
import { useVenueSearch } from '@/hooks/venue/useVenueSearch';
import { useWording } from '@/i18n/useWording';
import { canShowMap } from '@/services/device/maps';
import { TEXT_FACTORS, useTextFactor } from '@/theme/type';
import close from '@iconify-icons/mdi/close';
import listIcon from '@iconify-icons/mdi/format-list-bulleted';
import magnify from '@iconify-icons/mdi/magnify';
import mapIcon from '@iconify-icons/mdi/map';
import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { PlaceButton, PlaceInvitation, PlacePicker, PlaceSheet } from './PlaceChoices';
import { ResultsAsList, type ResultsProps } from './ResultsAsList';
import { ResultsAsMap } from './ResultsAsMap';

const TYPING_PAUSE = 200;

type SearchParams = { view?: 'map' } | undefined;

/** What the list is measured from, or what it takes to have such a place. */
function PlaceNote({ place, onPickRegion }: { place: Place; onPickRegion(): void }) {
  const wording = useWording();
  if (place.region)
    return (
      <Words soft>
        {wording.t('venue.place.measuredFrom', { region: regionWords(wording, place.region) })}
      </Words>
    );
  if (place.trouble === 'unasked') return <PlaceInvitation place={place} onPickRegion={onPickRegion} />;
  return place.trouble && <PlacePicker place={place} />;
}

export function VenueSearchScreen({ route }: StaticScreenProps<SearchParams>) {
  const { t } = useWording();
  const navigation = useNavigation<NavigationProp<{ VenueSearch: SearchParams }, 'VenueSearch'>>();
  const textFactor = useTextFactor();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE);
  const { place, partial, ...results } = useVenueSearch(search);
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  const clear = () => setTyped('');
  const onMap = canShowMap() && route.params?.view === 'map';
  const count = results.data?.length ?? 0;

  const page: ResultsProps = {
    title: t('venue.searchTitle'),
    corner: <PlaceButton place={place} onPress={pick} />,
    offlineNotice: results.data ? t('venue.offline') : null,
    results,
    empty: search
      ? {
          icon: magnify,
          title: t('venue.noMatch'),
          detail: t('venue.noMatchDetail'),
          action: { label: t('venue.showAll'), onPress: clear },
        }
      : {
          title: t('venue.none'),
          detail: t('venue.noneDetail'),
          action: { label: t('venue.lookAgain'), onPress: results.refetch, needsServer: true },
        },
  };
  const controls = (
    <>
      <Field
        label={t('venue.searchLabel')}
        placeholder={t(textFactor > TEXT_FACTORS.XL ? 'venue.searchLabelShort' : 'venue.searchLabel')}
        icon={magnify}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {canShowMap() && (
        <Grid columns={2} minWidth={72}>
          <Choice
            label={t('venue.list')}
            icon={listIcon}
            selected={!onMap}
            onPress={() => navigation.setParams({ view: undefined })}
          />
          <Choice
            label={t('venue.map.name')}
            icon={mapIcon}
            selected={onMap}
            onPress={() => navigation.setParams({ view: 'map' })}
          />
        </Grid>
      )}
      {partial && count > 0 && <Callout>{t('venue.downloading')}</Callout>}
      {search !== '' && count > 0 && (
        <Row spread>
          <Words bold role="status" aria-live="polite">
            {t('venue.found', { count })}
          </Words>
          <Button kind="plain" icon={close} label={t('venue.clear')} onPress={clear} />
        </Row>
      )}
    </>
  );

  return (
    <>
      {onMap ? (
        <ResultsAsMap {...page} search={search} place={place} onNeedsPlace={pick}>
          {controls}
        </ResultsAsMap>
      ) : (
        // Another place is another list, read from its top.
        <ResultsAsList key={place.region?.id} {...page}>
          {controls}
          {search === '' && <PlaceNote place={place} onPickRegion={pick} />}
        </ResultsAsList>
      )}
      {picking && <PlaceSheet place={place} onClose={() => setPicking(false)} />}
    </>
  );
}
