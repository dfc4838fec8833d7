import { useWording } from '@/i18n/useWording';
import { Callout } from './Callout';

/** The cause of a failed call or read, in plain words. Renders nothing without one. */
export function Problem({ error }: { error: unknown }) {
  const { say } = useWording();
  return error ? <Callout tone="error">{say.problem(error)}</Callout> : null;
}
