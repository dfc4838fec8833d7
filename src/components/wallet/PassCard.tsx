import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import type { Pass } from '@domain/records/wallet';
import type { Day } from '@domain/time';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../controls/Tag';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { useWalletWords } from './useWalletWords';

function endOf({ gamesLeft, gamesRefunded, validUntil }: Pass, today: Day) {
  if (gamesLeft === 0) return gamesRefunded > 0 ? 'refunded' : 'usedUp';
  return validUntil < today ? 'expired' : null;
}

interface PassCardProps {
  pass: Pass;
  today: Day;
  onPress?(): void;
}

export function PassCard({ pass, today, onPress, children }: PropsWithChildren<PassCardProps>) {
  const { t } = useWording();
  const words = useWalletWords();
  const end = endOf(pass, today);
  const colour = end ? palette.inkSoft : palette.green;
  return (
    <Card gap="s" onPress={onPress}>
      <Row spread>
        <Words bold>{pass.venueName}</Words>
        {pass.gamesLeft > 0 && (
          <Words size="heading" color={colour}>
            {words.gamesLeft(pass.gamesLeft)}
          </Words>
        )}
        {end && <Tag tone="muted">{t(`wallet.passStates.${end}`)}</Tag>}
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={{ width: `${(100 * pass.gamesLeft) / pass.gamesTotal}%`, backgroundColor: colour }} />
      </View>
      <Words soft>{words.passTerms(pass, today)}</Words>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: palette.divider,
  },
});
