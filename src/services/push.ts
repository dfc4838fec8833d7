import type { Notice } from '@domain/records/notice';

export interface PushMessage {
  notice: Notice;
  /** Whether the member tapped it. */
  opened: boolean;
}

/** How notices reach a device. Without one, they are only listed in the app. */
export interface Push {
  /** This device's token, or null if the member declines notifications. */
  register(): Promise<string | null>;
  /** The first listener is also told of a tap that started the app. Returns a function that stops listening. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
