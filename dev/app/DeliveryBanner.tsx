// Shows the fake SMS and push the way that a phone shows a notification.
import { noticeWords } from '@/components/notice/noticeWords';
import { useWording } from '@/i18n/useWording';
import { watchSignedInUid } from '@/services/firebase/session';
import type { Notice } from '@domain/records/notice';
import { useEffect, useState } from 'react';
import { PanelRow } from './PanelRow';
import { onDelivery } from './stack';
import { emitPush, standInPush } from './stand-ins/push';

export function DeliveryBanner() {
  const wording = useWording();
  const [text, setText] = useState<string | null>(null);
  const [notice, setNotice] = useState<Notice | null>(null);
  useEffect(() => onDelivery((delivery) => delivery.kind === 'sms' && setText(delivery.text)), []);
  useEffect(() => watchSignedInUid(() => setText(null)), []);
  useEffect(() => standInPush.onMessage((message) => setNotice(message.opened ? null : message.notice)), []);
  return (
    <>
      {text && (
        <PanelRow title={`문자 · ${text}`} options={[{ label: '문자 닫기', onPress: () => setText(null) }]} />
      )}
      {notice && (
        <PanelRow
          title={`푸시 · ${noticeWords(notice, wording).headline}`}
          options={[
            { label: '푸시 열기', onPress: () => emitPush({ notice, opened: true }) },
            { label: '푸시 닫기', onPress: () => setNotice(null) },
          ]}
        />
      )}
    </>
  );
}
