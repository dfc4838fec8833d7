// What a player shows at the counter.
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import type { Booking } from '@domain/records/booking';
import { dayOf } from '@domain/time';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { StatusTag } from './StatusTag';

const NO_BREAK_SPACE = '\u00a0';

/** `children` stand under the code. */
export function Ticket({ booking, children }: PropsWithChildren<{ booking: Booking }>) {
  const { t, say } = useWording();
  const { status } = booking;
  return (
    <Card>
      <Words size="heading" centered>
        {`${say.day(dayOf(booking.start))} ${say.time(booking.start).replace(' ', NO_BREAK_SPACE)}`}
      </Words>
      <Words centered>{`${booking.venueName} · ${say.bay(booking.bayLabel)}`}</Words>
      <Words centered soft>
        {[t(`units.grades.${booking.grade}`), say.games(booking.games), say.people(booking.headcount)].join(
          ' · ',
        )}
      </Words>
      <View aria-hidden style={styles.perforation}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={palette.divider}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View style={styles.stub}>
        {(status === 'confirmed' || status === 'checkedIn') && (
          <View role="img" accessible aria-label={t('booking.qr')} style={styles.qr}>
            <QRCode value={booking.id} size={156} color={palette.ink} backgroundColor={palette.white} />
          </View>
        )}
        <Words soft>{t('booking.code')}</Words>
        <Words size="figure" centered selectable>
          {say.code(booking.code)}
        </Words>
        {status !== 'confirmed' && <StatusTag status={status} />}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  perforation: { marginHorizontal: -space.l, marginVertical: space.s },
  stub: { alignItems: 'center', gap: space.xs },
  qr: { padding: space.s },
});
