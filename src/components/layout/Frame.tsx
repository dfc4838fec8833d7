// What every page shares: the way back, the title, the offline notice and the one main action.
import { useWording } from '@/i18n/useWording';
import { space } from '@/theme/metrics';
import { palette } from '@/theme/palette';
import { useOnline } from '@/utils/online';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import wifiOff from '@iconify-icons/mdi/wifi-off';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextFactor } from '@/theme/type';
import { Button, type ButtonProps } from '../controls/Button';
import { Callout } from '../controls/Callout';
import { Words } from '../controls/Words';
import { Row } from './Row';

/** The navigator tells each page where it stands. */
export const PlacementContext = createContext<{ onBack?(): void; aboveTabBar?: boolean }>({});

export interface FrameProps {
  title?: string;
  titleColor?: string;
  /** Opposite Back, or on a tab opposite the title: a caption, or plain buttons. */
  corner?: ReactNode;
  /** Opposite the title. */
  besideTitle?: ReactNode;
  /** Above the title. */
  lead?: ReactNode;
  /** Pinned at the bottom. */
  action?: Omit<ButtonProps, 'kind'>;
  /** Pinned above the action: an error, or an input. */
  footer?: ReactNode;
  /** Like `footer`, but it scrolls with the page when large text leaves no room to pin it. */
  summary?: ReactNode;
  /** Replaces the usual offline notice; null shows none. */
  offlineNotice?: string | null;
}

const ROOMY_HEIGHT = 480;
const useHasRoomToPin = () => useWindowDimensions().height / useTextFactor() >= ROOMY_HEIGHT;

export function OfflineNotice({ words }: { words?: string }) {
  const { t } = useWording();
  return useOnline() ? null : (
    <Callout tone="booked" icon={wifiOff}>
      {words ?? t('general.offline')}
    </Callout>
  );
}

/** The top of the scrolling part. */
export function FrameHead({ title, titleColor, corner, besideTitle, lead, offlineNotice }: FrameProps) {
  const { onBack } = use(PlacementContext);
  return (
    <>
      {lead}
      {title !== undefined && (
        <View style={!onBack && styles.tabTitle}>
          <Row spread>
            <Words size="title" role="heading" aria-level={1} color={titleColor}>
              {title}
            </Words>
            {besideTitle}
            {!onBack && corner}
          </Row>
        </View>
      )}
      {offlineNotice !== null && <OfflineNotice words={offlineNotice} />}
    </>
  );
}

/** The end of the scrolling part. */
export const FrameTail = ({ summary }: FrameProps) => (useHasRoomToPin() ? null : summary);

export function Frame({ corner, action, footer, summary, children }: PropsWithChildren<FrameProps>) {
  const { t } = useWording();
  const { onBack, aboveTabBar } = use(PlacementContext);
  const insets = useSafeAreaInsets();
  const pinnedSummary = useHasRoomToPin() && summary;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const hasFooter = Boolean(action || footer || pinnedSummary);
  return (
    <View
      role="main"
      style={[styles.frame, { paddingTop: insets.top, paddingBottom: hasFooter ? 0 : bottom }]}
    >
      {onBack && (
        <View style={styles.bar}>
          <Row spread>
            <Button kind="plain" icon={chevronLeft} label={t('general.back')} onPress={onBack} />
            {typeof corner === 'string' ? (
              <Words bold soft>
                {corner}
              </Words>
            ) : (
              corner
            )}
          </Row>
        </View>
      )}
      {children}
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.l) }]}>
          {footer}
          {pinnedSummary}
          {action && <Button kind="main" {...action} />}
        </View>
      )}
    </View>
  );
}

export const scrollingPart = {
  paddingHorizontal: space.gutter,
  paddingTop: space.xs,
  paddingBottom: 28,
  gap: space.m,
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.page },
  bar: { paddingLeft: space.s, paddingRight: space.gutter, paddingTop: space.s },
  tabTitle: { minHeight: 64, justifyContent: 'center' },
  footer: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.white,
  },
});
