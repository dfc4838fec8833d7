// The bundled provinces and districts, and which of them an address lies in.
import metresBetween from 'haversine-distance';
import bundled from '../../assets/data/regions.json';

export interface Point {
  lat: number;
  lon: number;
}

export interface PlaceName {
  name: string;
  latin: string;
  /** Official and former names. */
  aliases?: string[];
}

/** A district, at its middle. */
export interface Region extends PlaceName, Point {
  /** "대구 수성구". Devices store it. */
  id: string;
  province: PlaceName;
}

export interface Province extends PlaceName {
  regions: Region[];
}

export const PROVINCES: Province[] = bundled.map(({ name, latin, aliases, districts }) => {
  // People shorten 대구광역시 to 대구시.
  const spoken = aliases.includes(`${name}광역시`) ? [`${name}시`] : [];
  const province = { name, latin, aliases: [...aliases, ...spoken] };
  return {
    ...province,
    regions: districts.map((district) => ({ ...district, id: `${name} ${district.name}`, province })),
  };
});

export const REGIONS = PROVINCES.flatMap(({ regions }) => regions);
const REGIONS_BY_ID = new Map<string | null, Region>(REGIONS.map((region) => [region.id, region]));

export const findRegion = (id: string | null) => REGIONS_BY_ID.get(id) ?? null;

export const namesOf = ({ name, aliases = [] }: PlaceName) => [name, ...aliases];

const isCalled = (place: PlaceName, word: string) => namesOf(place).includes(word);

/** An address's district, and the address with its province's everyday name. The point decides between namesakes. */
export function readAddress(address: string, point: Point) {
  const [first = '', ...rest] = address.normalize('NFC').trim().split(/\s+/);
  const nearestOf = (regions: Region[]) =>
    regions.sort((a, b) => metresBetween(a, point) - metresBetween(b, point))[0];
  const afterProvince = nearestOf(
    PROVINCES.filter((province) => isCalled(province, first)).flatMap(({ regions }) =>
      regions.filter((region) => regions.length === 1 || isCalled(region, rest[0] ?? '')),
    ),
  );
  const region = afterProvince ?? nearestOf(REGIONS.filter((each) => isCalled(each, first)));
  return {
    regionId: region?.id ?? null,
    address: [afterProvince?.province.name ?? first, ...rest].join(' '),
  };
}
