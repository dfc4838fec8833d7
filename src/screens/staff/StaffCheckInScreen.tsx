import { Button } from '@/components/controls/Button';
import { Callout } from '@/components/controls/Callout';
import { Choice } from '@/components/controls/Choice';
import { Problem } from '@/components/controls/Problem';
import { Words } from '@/components/controls/Words';
import { Grid } from '@/components/layout/Grid';
import { PageFrame } from '@/components/layout/PageFrame';
import { CODE_LENGTH, CodePad } from '@/components/staff/CodePad';
import { Viewfinder } from '@/components/staff/Viewfinder';
import { useCheckIn } from '@/hooks/staff/useCheckIn';
import { useWording } from '@/i18n/useWording';
import { QrScanner } from '@/services/scanner/QrScanner';
import dialpad from '@iconify-icons/mdi/dialpad';
import qrScan from '@iconify-icons/mdi/qrcode-scan';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AtOwnBooking } from './AtOwnVenue';
import { Arrived } from './booking/Arrived';

export function StaffCheckInScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const isInFront = useIsFocused();
  const { arrivedId, refusedId, busy, error, byScan, byCode, reset } = useCheckIn();
  const [way, setWay] = useState<'qr' | 'code' | 'noCamera'>('qr');
  const [code, setCode] = useState('');

  function startOver(next: typeof way, digits = '') {
    if (!busy) reset();
    setWay(next);
    setCode(digits);
  }

  if (arrivedId)
    return (
      <AtOwnBooking id={arrivedId}>
        {(found) => <Arrived {...found} onNext={() => startOver(way)} />}
      </AtOwnBooking>
    );

  const typing = way !== 'qr';
  return (
    <PageFrame
      corner={t('staff.title')}
      title={t('staff.checkIn.title')}
      offlineNotice={t('staff.offline')}
      footer={
        error ? (
          <>
            <Problem error={error} />
            {refusedId !== undefined && (
              <Button
                label={t('staff.checkIn.openBooking')}
                onPress={() => navigation.navigate('StaffBooking', { bookingId: refusedId })}
              />
            )}
          </>
        ) : null
      }
      action={
        typing && refusedId === undefined
          ? {
              label: t('staff.checkIn.action'),
              onPress: () => byCode(code),
              disabled: code.length < CODE_LENGTH,
              busy,
              needsServer: true,
            }
          : undefined
      }
    >
      <Grid columns={2} minWidth={128}>
        <Choice
          icon={qrScan}
          label={t('staff.checkIn.byQr')}
          selected={!typing}
          onPress={() => startOver('qr')}
        />
        <Choice
          icon={dialpad}
          label={t('staff.checkIn.byCode')}
          selected={typing}
          onPress={() => startOver('code', code)}
        />
      </Grid>
      {way === 'noCamera' && <Callout tone="booked">{t('staff.checkIn.noCamera')}</Callout>}
      {typing ? (
        <CodePad code={code} onChange={(digits) => startOver(way, digits)} />
      ) : (
        <>
          <Viewfinder>
            {isInFront && <QrScanner onScan={byScan} onUnavailable={() => setWay('noCamera')} />}
          </Viewfinder>
          <Words centered aria-live="polite">
            {t(busy ? 'staff.checkIn.checking' : 'staff.checkIn.aim')}
          </Words>
        </>
      )}
    </PageFrame>
  );
}
