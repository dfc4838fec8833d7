import type { Notice } from '@domain/records/notice';

export interface PushMessage {
  notice: Notice;
  /** Whether the member tapped it. */
  opened: boolean;
}

export interface Push {
  /** This device's token, or null if the member declines notifications. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
