// When the venue is open.
import { DaySheet } from '@/components/booking/DaySheet';
import { Button } from '@/components/controls/Button';
import { OptionRow } from '@/components/controls/OptionRow';
import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Grid } from '@/components/layout/Grid';
import { Row } from '@/components/layout/Row';
import { ClockSteppers } from '@/components/staff/ClockSteppers';
import { hoursInWords } from '@/components/staff/deskWords';
import { useMinute } from '@/hooks/staff/useMinute';
import { useWording } from '@/i18n/useWording';
import { shiftDay } from '@domain/time';
import { businessDayAt } from '@domain/venue/hours';
import close from '@iconify-icons/mdi/close';
import plus from '@iconify-icons/mdi/plus';
import { useState } from 'react';
import { SettingSheet, type SettingProps } from './SettingSheet';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
// Well past the booking horizon, so that a holiday can be closed before anyone can book it.
const DAYS_OFFERED = 120;

export function HoursSheet(props: SettingProps) {
  const wording = useWording();
  const { t } = wording;
  const [openTime, setOpenTime] = useState(props.venue.openTime);
  const [closeTime, setCloseTime] = useState(props.venue.closeTime);
  return (
    <SettingSheet {...props} title={t('staff.settings.hours')} change={() => ({ openTime, closeTime })}>
      <ClockSteppers
        hourLabel={t('staff.settings.opens')}
        minuteLabel={t('staff.settings.opensMinute')}
        time={openTime}
        onChange={setOpenTime}
      />
      <ClockSteppers
        hourLabel={t('staff.settings.closes')}
        minuteLabel={t('staff.settings.closesMinute')}
        time={closeTime}
        onChange={setCloseTime}
      />
      <Words bold centered>
        {hoursInWords(wording, { openTime, closeTime })}
      </Words>
    </SettingSheet>
  );
}

export function DaysOffSheet(props: SettingProps) {
  const { t, say } = useWording();
  const [daysOff, setDaysOff] = useState(props.venue.daysOff);
  const toggle = (weekday: number) =>
    setDaysOff(
      daysOff.includes(weekday) ? daysOff.filter((each) => each !== weekday) : [...daysOff, weekday],
    );
  return (
    <SettingSheet {...props} title={t('staff.settings.daysOff')} change={() => ({ daysOff })}>
      <Grid columns={2} minWidth={150}>
        {WEEKDAYS.map((weekday) => (
          <OptionRow
            key={weekday}
            role="checkbox"
            label={say.weekdayName(weekday)}
            selected={daysOff.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Grid>
    </SettingSheet>
  );
}

export function ClosedDatesSheet(props: SettingProps) {
  const { t, say } = useWording();
  const now = useMinute();
  const today = businessDayAt(props.venue, now);
  const [closedDates, setClosedDates] = useState(props.venue.closedDates.filter((day) => day >= today));
  const [adding, setAdding] = useState(false);
  if (adding) {
    return (
      <DaySheet
        first={today}
        last={shiftDay(today, DAYS_OFFERED)}
        selected={null}
        now={now}
        isShut={(day) => closedDates.includes(day)}
        onSelect={(day) => setClosedDates([...closedDates, day].sort())}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <SettingSheet {...props} title={t('staff.settings.closedDates')} change={() => ({ closedDates })}>
      {closedDates.length === 0 ? (
        <Words soft>{t('staff.settings.noClosedDates')}</Words>
      ) : (
        <Card rows>
          {closedDates.map((day) => (
            <Row key={day} spread>
              <Words bold>{say.day(day)}</Words>
              <Button
                kind="plain"
                icon={close}
                label={t('staff.settings.remove')}
                spoken={t('staff.settings.removeDate', { day: say.day(day) })}
                onPress={() => setClosedDates(closedDates.filter((each) => each !== day))}
              />
            </Row>
          ))}
        </Card>
      )}
      <Button icon={plus} label={t('staff.settings.addDate')} onPress={() => setAdding(true)} />
    </SettingSheet>
  );
}
