// A province, then one of its districts.
import { useWording } from '@/i18n/useWording';
import { PROVINCES, type PlaceName, type Province, type Region } from '@domain/venue/regions';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../controls/Button';
import { Choice } from '../controls/Choice';
import { Grid } from '../layout/Grid';
import { Heading } from '../layout/Heading';
import { Row } from '../layout/Row';
import { placeWords } from './venueWords';

/** Roughly what a bold label and its tile's border take at the usual text size. */
const tileWidthFor = (label: string) => label.length * (/[가-힣]/.test(label) ? 18 : 11) + 10;

interface TilesProps<Place> {
  places: Place[];
  isSelected(place: Place): boolean;
  onPick(place: Place): void;
}

function Tiles<Place extends PlaceName>({ places, isSelected, onPick }: TilesProps<Place>) {
  const wording = useWording();
  const widest = Math.max(...places.map((place) => tileWidthFor(placeWords(wording, place))));
  return (
    <Grid columns={4} minWidth={widest}>
      {places.map((place) => (
        <Choice
          key={place.name}
          label={placeWords(wording, place)}
          selected={isSelected(place)}
          onPress={() => onPick(place)}
        />
      ))}
    </Grid>
  );
}

interface RegionPickerProps {
  selected: Region | null;
  onChoose(region: Region): void;
  /** Around the provinces. The districts stand alone. */
  above: ReactNode;
  below: ReactNode;
}

export function RegionPicker({ selected, onChoose, above, below }: RegionPickerProps) {
  const wording = useWording();
  const { t } = wording;
  const [province, setProvince] = useState<Province | null>(null);
  const whereIn = (within: Province) =>
    t('venue.place.pickDistrict', { province: placeWords(wording, within) });

  function enter(picked: Province) {
    const [first, second] = picked.regions;
    if (first && !second) return onChoose(first);
    setProvince(picked);
    AccessibilityInfo.announceForAccessibility(whereIn(picked));
  }

  if (!province)
    return (
      <>
        {above}
        <Heading>{t('venue.place.pickRegion')}</Heading>
        <Tiles
          places={PROVINCES}
          isSelected={({ name }) => name === selected?.province.name}
          onPick={enter}
        />
        {below}
      </>
    );
  return (
    <>
      <Row spread>
        <Heading>{whereIn(province)}</Heading>
        <Button
          kind="plain"
          icon={chevronLeft}
          label={t('venue.place.otherProvince')}
          onPress={() => setProvince(null)}
        />
      </Row>
      <Tiles places={province.regions} isSelected={(region) => region === selected} onPick={onChoose} />
    </>
  );
}
