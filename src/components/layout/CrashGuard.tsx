// A fault in rendering shows a way on instead of a blank screen.
import { useWording } from '@/i18n/useWording';
import alert from '@iconify-icons/mdi/alert-outline';
import { Component, type PropsWithChildren } from 'react';
import { PageFrame } from './PageFrame';
import { Vacant } from './Vacant';

function Crashed({ onRetry }: { onRetry(): void }) {
  const { t } = useWording();
  return (
    <PageFrame title={t('general.appName')} action={{ label: t('general.retry'), onPress: onRetry }}>
      <Vacant icon={alert} title={t('general.loadFailed')} detail={t('refusals.unexpected')} />
    </PageFrame>
  );
}

export class CrashGuard extends Component<PropsWithChildren> {
  state = { crashed: false };
  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
