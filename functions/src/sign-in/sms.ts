export interface SmsSender {
  /** `phone` is E.164. Rejects when the text was not accepted for delivery. */
  send(phone: string, text: string): Promise<void>;
}
