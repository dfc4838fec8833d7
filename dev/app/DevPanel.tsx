import { useNow } from '@/hooks/useNow';
import { serverNow } from '@/services/clock';
import { clockTimeOf, DAY, dayOf, HOUR, MINUTE } from '@domain/time';
import { useState } from 'react';
import { useStore } from 'zustand';
import { TEST_LOGINS } from '../sample/logins';
import { PanelRow } from './PanelRow';
import { askStandIns, signInAs } from './stack';
import { nextPurchase } from './stand-ins/billing';
import { TestPushRow } from './TestPushRow';

const CLOCK_STEPS = { '+3분': 3 * MINUTE, '+15분': 15 * MINUTE, '+1시간': HOUR, '+1일': DAY };
const PURCHASES = { 성공: 'approved', 실패: 'declined', 취소: 'left' } as const;

export function DevPanel() {
  const [open, setOpen] = useState(false);
  const now = useNow();
  const purchase = useStore(nextPurchase);
  return (
    <>
      <PanelRow
        title={`견본 자료 · ${dayOf(now)} ${clockTimeOf(now)}`}
        options={[{ label: '개발 도구', selected: open, onPress: () => setOpen(!open) }]}
      />
      {open && (
        <>
          <PanelRow
            title="시험 계정"
            options={Object.values(TEST_LOGINS).map(({ id, role, nickname }) => ({
              label: `${role} ${nickname}`,
              onPress: () => signInAs(id).then(() => setOpen(false)),
            }))}
          />
          <PanelRow
            title="시계"
            options={Object.entries(CLOCK_STEPS).map(([label, step]) => ({
              label,
              onPress: () => askStandIns('/clock', { now: serverNow() + step }),
            }))}
          />
          <PanelRow
            title="이용권 결제"
            options={Object.entries(PURCHASES).map(([label, how]) => ({
              label,
              selected: how === purchase.how,
              onPress: () => nextPurchase.setState({ how }),
            }))}
          />
          <TestPushRow />
        </>
      )}
    </>
  );
}
