export interface Message {
  /** An e-mail address, or a phone number for a messenger that sends SMS. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Delivers sign-in codes and invites. Rejects when the message was not accepted for delivery. */
export interface Messenger {
  send(message: Message): Promise<void>;
}
