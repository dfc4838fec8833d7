// The venue page's live bay board.
import { Callout } from '@/components/controls/Callout';
import { Tag } from '@/components/controls/Tag';
import { Words } from '@/components/controls/Words';
import { Heading } from '@/components/layout/Heading';
import { Loaded } from '@/components/layout/Loaded';
import { Row } from '@/components/layout/Row';
import { BayBoard } from '@/components/venue/BayBoard';
import { TONE_OF_VACANCY, vacancyWords } from '@/components/venue/venueWords';
import { useBayBoard } from '@/hooks/venue/useBayBoard';
import { useWording, type Wording } from '@/i18n/useWording';
import { tones } from '@/theme/palette';
import type { Venue } from '@domain/records/venue';
import { HOUR, MINUTE, type Instant } from '@domain/time';
import type { Listing } from '@domain/venue/listing';
import { nextOpening, shutAt, vacancyAt } from '@domain/venue/vacancy';
import clock from '@iconify-icons/mdi/clock-outline';

function ageWords({ t }: Wording, age: number) {
  if (age < MINUTE) return t('venue.ages.moment');
  if (age < HOUR) return t('venue.ages.minutes', { count: Math.floor(age / MINUTE) });
  return t('venue.ages.hours', { count: Math.floor(age / HOUR) });
}

export function BaysNow({ venue, listing, now }: { venue: Venue; listing: Listing; now: Instant }) {
  const wording = useWording();
  const { t, say } = wording;
  const { lastHeardAt, ...schedule } = useBayBoard(venue, now);
  const shut = shutAt(venue, now);
  const opensAt = shut && nextOpening(venue, now);
  const vacancy = !shut && lastHeardAt === null && schedule.data && vacancyAt(listing, schedule.data, now);
  return (
    <>
      <Row spread>
        <Heading>{t('venue.baysNow')}</Heading>
        {vacancy && <Tag tone={TONE_OF_VACANCY[vacancy.kind]}>{vacancyWords(wording, vacancy)}</Tag>}
      </Row>
      {opensAt !== null && (
        <Callout icon={clock}>{t('venue.reopens', { moment: say.nearMoment(opensAt, now) })}</Callout>
      )}
      <Loaded from={schedule} cards={2}>
        {(taken) => (
          <>
            {lastHeardAt !== null && (
              <Words bold role="status" color={tones.booked.text}>
                {t('venue.boardAge', {
                  age: ageWords(wording, now - lastHeardAt),
                  time: say.time(lastHeardAt),
                })}
              </Words>
            )}
            <BayBoard bays={venue.bays} taken={taken} now={lastHeardAt ?? now} shut={shut} />
          </>
        )}
      </Loaded>
    </>
  );
}
