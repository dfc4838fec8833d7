import { useDevice } from '@/hooks/useDevice';
import { PanelRow } from './PanelRow';
import { emitTestPush } from './stand-ins/push';

export function TestPushRow() {
  const uid = useDevice((device) => device.uid);
  return (
    uid && (
      <PanelRow title="푸시" options={[{ label: '시험 푸시 보내기', onPress: () => emitTestPush(uid) }]} />
    )
  );
}
