import type { Language } from '@domain/records/member';
import type { Notice } from '@domain/records/notice';

export interface PushSender {
  /** `tokens` are what the member's devices got from `Push.register`. */
  send(tokens: string[], notice: Notice, language: Language): Promise<void>;
}
