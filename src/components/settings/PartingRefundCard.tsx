import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import type { PartingRefund } from '@domain/account/deletion';
import { Callout } from '../controls/Callout';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';

export function PartingRefundCard({ refund }: { refund: PartingRefund }) {
  const { t, say } = useWording();
  const { online, counter } = refund;
  const ways = [
    online > 0 && t('settings.deletion.toPayMethod', { amount: say.won(online) }),
    counter > 0 && t('settings.deletion.atCounter', { amount: say.won(counter) }),
  ].filter(Boolean);
  return (
    <Card>
      <Words bold>
        {'start' in refund
          ? say.moment(refund.start)
          : t('settings.deletion.pass', { games: say.games(refund.games) })}
      </Words>
      <Words soft>{refund.venueName}</Words>
      <Words bold color={palette.green}>
        {ways.join('\n') || t('settings.deletion.cancelledFree')}
      </Words>
      {counter > 0 && (
        <Callout tone="booked">{t('settings.deletion.counterCode', { code: say.code(refund.code) })}</Callout>
      )}
    </Card>
  );
}
