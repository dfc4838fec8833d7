// Shows data once it is here, and until then the loading, error or offline state.
import { useWording } from '@/i18n/useWording';
import { radius } from '@/theme/metrics';
import { tones } from '@/theme/palette';
import type { Loadable } from '@/utils/loadable';
import { useOnline } from '@/utils/online';
import alert from '@iconify-icons/mdi/alert-outline';
import help from '@iconify-icons/mdi/help';
import refresh from '@iconify-icons/mdi/refresh';
import wifiOff from '@iconify-icons/mdi/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Column } from './Column';
import { Vacant } from './Vacant';

const BAR_WIDTHS = ['55%', '85%', '40%'] as const;

function Skeleton({ cards }: { cards: number }) {
  const { t } = useWording();
  return (
    <View role="progressbar" accessible aria-label={t('general.loading')}>
      <Column gap="m">
        {Array.from({ length: cards }, (_, key) => (
          <Card key={key} gap="m">
            {BAR_WIDTHS.map((width) => (
              <View key={width} style={[styles.bar, { width }]} />
            ))}
          </Card>
        ))}
      </Column>
    </View>
  );
}

interface LoadedProps<Data> {
  /** Null data is a record that does not exist. */
  from: Loadable<Data | null>;
  /** How many cards the skeleton has. */
  cards?: number;
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ from: { data, error, refetch }, cards = 3, children }: LoadedProps<Data>) {
  const { t, say } = useWording();
  const online = useOnline();
  if (data === null) return <Vacant icon={help} title={t('refusals.not-found')} />;
  if (data !== undefined) return children(data);
  if (!online)
    return <Vacant icon={wifiOff} title={t('general.offlineTitle')} detail={t('general.offlineDetail')} />;
  if (!error) return <Skeleton cards={cards} />;
  const retry = { label: t('general.retry'), icon: refresh, onPress: refetch };
  return <Vacant icon={alert} title={t('general.loadFailed')} detail={say.problem(error)} action={retry} />;
}

const styles = StyleSheet.create({
  bar: { height: 20, borderRadius: radius.tag, backgroundColor: tones.muted.ground },
});
