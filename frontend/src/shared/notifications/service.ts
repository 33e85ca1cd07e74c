export interface NotificationService {
  /** Shows the text on this device at that time, or at once if it has come. Replaces one with the same id. */
  schedule(id: string, date: Date, text: NotificationText): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Asks the user unless they have been asked before. Call it from a tap. True if notifications may show. */
  requestPermission(): Promise<boolean>;
  send(userId: string, text: NotificationText): Promise<void>;
}

export interface NotificationText {
  title: string;
  body: string;
  /** The screen that a tap opens, as its web address. */
  path: string;
}
