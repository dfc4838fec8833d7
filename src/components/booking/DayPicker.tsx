// The next three days at a tap, and any other behind a fourth tile.
import { useWording } from '@/i18n/useWording';
import { shiftDay } from '@domain/time';
import calendar from '@iconify-icons/mdi/calendar-month';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceFrame } from '../controls/Choice';
import { Icon } from '../controls/Icon';
import { Words } from '../controls/Words';
import { Grid } from '../layout/Grid';
import { DayChoice, DaySheet, type DayRange } from './DaySheet';

export function DayPicker(range: DayRange) {
  const { t } = useWording();
  const [browsing, setBrowsing] = useState(false);
  const { first, selected } = range;
  const third = shiftDay(first, 2);
  return (
    <>
      <Grid columns={4} minWidth={60}>
        {[first, shiftDay(first, 1), selected && selected > third ? selected : third].map((day) => (
          <DayChoice key={day} {...range} day={day} />
        ))}
        <ChoiceFrame onPress={() => setBrowsing(true)} style={styles.other}>
          <Icon glyph={calendar} />
          <Words bold centered>
            {t('booking.otherDay')}
          </Words>
        </ChoiceFrame>
      </Grid>
      {browsing && <DaySheet {...range} onClose={() => setBrowsing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ other: { flexGrow: 1, alignItems: 'center' } });
