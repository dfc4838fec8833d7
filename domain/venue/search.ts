// Search by name and area, and order by distance.
import metresBetween from 'haversine-distance';
import type { Listing } from './listing';
import { namesOf, REGIONS, type Point, type Region } from './regions';
import { patternOf, SEPARATOR, wordsIn } from './typedPattern';

export interface FoundVenue {
  id: string;
  listing: Listing;
  /** In a straight line. Null without a place to measure from. */
  metres: number | null;
}

/** Not a separator, so that no match runs from one spelling into the next. */
const BETWEEN_SPELLINGS = '\0 ';

const spellingsOf = (region: Region) =>
  namesOf(region.province)
    .flatMap((province) => namesOf(region).map((district) => `${province} ${district}`))
    .concat(`${region.province.latin} ${region.latin}`)
    .join(BETWEEN_SPELLINGS);
const SPELLINGS = new Map<string | null, string>(REGIONS.map((region) => [region.id, spellingsOf(region)]));

function mentioning(word: string, unfinished: boolean) {
  const pattern = patternOf(word, { unfinished });
  const anywhere = new RegExp(pattern, 'i');
  // Or 대구 would find 부산 해운대구.
  const startingAWord = new RegExp(`(?:^|${SEPARATOR})${pattern}`, 'i');
  return ({ name, address, regionId }: Listing) =>
    anywhere.test(name) || startingAWord.test(address) || startingAWord.test(SPELLINGS.get(regionId) ?? '');
}

/** Those that mention every typed word, in any order, or all of the words as one. Keeps the order. */
export function matching(venues: FoundVenue[], typed: string) {
  const words = wordsIn(typed);
  if (words.length === 0) return venues;
  const eachWord = words.map((word, index) => mentioning(word, index === words.length - 1));
  const asOneWord = words.length > 1 ? mentioning(words.join(''), true) : () => false;
  return venues.filter(
    ({ listing }) => eachWord.every((mentions) => mentions(listing)) || asOneWord(listing),
  );
}

// Hangul's code points are in dictionary order, and `localeCompare` is slow on Hermes.
const byName = ({ listing: a }: FoundVenue, { listing: b }: FoundVenue) =>
  a.name < b.name ? -1 : Number(a.name > b.name);

/** By name when there is nowhere to measure from. */
export const nearestFirst = (listings: Listing[], from: Point | null): FoundVenue[] =>
  listings
    .map((listing) => ({ id: listing.id, listing, metres: from && metresBetween(from, listing) }))
    .sort((a, b) => (a.metres ?? 0) - (b.metres ?? 0) || byName(a, b));
