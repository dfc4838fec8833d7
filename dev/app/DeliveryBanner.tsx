// Shows the fake SMS the way that a phone shows a notification.
import { useEffect, useState } from 'react';
import { PanelRow } from './PanelRow';
import { onDelivery } from './stack';

export function DeliveryBanner() {
  const [text, setText] = useState<string | null>(null);
  useEffect(() => onDelivery((delivery) => delivery.kind === 'sms' && setText(delivery.text)), []);
  return (
    text && (
      <PanelRow title={`문자 · ${text}`} options={[{ label: '문자 닫기', onPress: () => setText(null) }]} />
    )
  );
}
