// Each setting is edited and saved in a sheet of its own.
import { Callout } from '@/components/controls/Callout';
import { LinkRow } from '@/components/controls/LinkRow';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { PageFrame } from '@/components/layout/PageFrame';
import { hoursInWords } from '@/components/staff/deskWords';
import { useMinute } from '@/hooks/staff/useMinute';
import { useWording } from '@/i18n/useWording';
import { GRADES, type Grade, type Venue } from '@domain/records/venue';
import { businessDayAt } from '@domain/venue/hours';
import checkCircle from '@iconify-icons/mdi/check-circle';
import { useState } from 'react';
import { AtOwnVenue } from './AtOwnVenue';
import { LiveEntries } from './LiveEntry';
import { ClosedDatesSheet, DaysOffSheet, HoursSheet } from './settings/CalendarSheets';
import { GameLengthSheet, PriceSheet } from './settings/GameSheets';

type Setting = 'hours' | 'daysOff' | 'closedDates' | 'gameLength' | Grade;

function Settings({ venue }: { venue: Venue }) {
  const wording = useWording();
  const { t, say } = wording;
  const today = businessDayAt(venue, useMinute());
  const [editing, setEditing] = useState<Setting | null>(null);
  const [outsideHours, setOutsideHours] = useState<string[] | null>(null);

  const grades = GRADES.filter((grade) => venue.bays.some((bay) => bay.grade === grade));
  const editedGrade = grades.find((grade) => grade === editing);
  const closedDates = venue.closedDates.filter((day) => day >= today);
  const none = t('staff.settings.none');
  const edit = (setting: Setting) => () => {
    setOutsideHours(null);
    setEditing(setting);
  };
  const sheet = { venue, onSaved: setOutsideHours, onClose: () => setEditing(null) };

  return (
    <PageFrame
      corner={t('staff.title')}
      title={t('staff.settings.title')}
      offlineNotice={t('staff.offline')}
      footer={outsideHours && <Callout icon={checkCircle}>{t('staff.settings.saved')}</Callout>}
    >
      {outsideHours?.length ? (
        <>
          <Heading>{t('staff.settings.outsideHours', { count: outsideHours.length })}</Heading>
          <Callout tone="booked">{t('staff.settings.outsideHoursDetail')}</Callout>
          <LiveEntries ids={outsideHours} />
        </>
      ) : (
        <Words soft>{t('staff.settings.keepsBookings')}</Words>
      )}
      <Card rows>
        <LinkRow
          label={t('staff.settings.hours')}
          value={hoursInWords(wording, venue)}
          onPress={edit('hours')}
        />
        <LinkRow
          label={t('staff.settings.daysOff')}
          value={venue.daysOff.map(say.weekdayName).join(', ') || none}
          onPress={edit('daysOff')}
        />
        <LinkRow
          label={t('staff.settings.closedDates')}
          value={
            closedDates.length > 2
              ? t('staff.settings.dayCount', { count: closedDates.length })
              : closedDates.map(say.date).join(', ') || none
          }
          onPress={edit('closedDates')}
        />
        <LinkRow
          label={t('staff.settings.gameLength')}
          value={t('staff.minutes', { count: venue.minutesPerGame })}
          onPress={edit('gameLength')}
        />
      </Card>
      <Heading>{t('booking.perGame')}</Heading>
      <Card rows>
        {grades.map((grade) => {
          const price = venue.pricePerGame[grade];
          return (
            <LinkRow
              key={grade}
              strong
              label={t(`units.grades.${grade}`)}
              value={price === undefined ? none : say.won(price)}
              onPress={edit(grade)}
            />
          );
        })}
      </Card>

      {editing === 'hours' && <HoursSheet {...sheet} />}
      {editing === 'daysOff' && <DaysOffSheet {...sheet} />}
      {editing === 'closedDates' && <ClosedDatesSheet {...sheet} />}
      {editing === 'gameLength' && <GameLengthSheet {...sheet} />}
      {editedGrade && <PriceSheet {...sheet} grade={editedGrade} />}
    </PageFrame>
  );
}

export function StaffSettingsScreen() {
  return <AtOwnVenue>{(venue) => <Settings venue={venue} />}</AtOwnVenue>;
}
