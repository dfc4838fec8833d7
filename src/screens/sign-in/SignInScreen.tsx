import { useDevice } from '@/hooks/useDevice';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

export function SignInScreen() {
  const awaitedCode = useDevice((device) => device.awaitedCode);
  return awaitedCode ? <CodeStep key={awaitedCode.expiresAt} {...awaitedCode} /> : <PhoneStep />;
}
