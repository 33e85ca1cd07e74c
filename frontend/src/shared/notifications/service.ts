/** `unavailable` is a browser that has no notifications at all. */
export type Permission = 'granted' | 'undecided' | 'denied' | 'unavailable';

export interface NotificationService {
  /**
   * Shows the text on this device at that time, or at once if it has come. Replaces one with the same id.
   * It never throws and never asks for permission.
   */
  schedule(id: string, date: Date, text: NotificationText): Promise<void>;
  /** Also takes it away if it is showing already. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  permission(): Promise<Permission>;
  /** Asks the user unless they have been asked before. Call it from a tap. True if notifications may show. */
  requestPermission(): Promise<boolean>;
  /** Reports the path of each tapped notification, even one that launched the app. Returns the way to stop. */
  onOpen(listener: (path: string) => void): () => void;
  /** Reaches a user who shares a group or household, on their next sync. Rejects with an `AppError`. */
  send(userId: string, text: NotificationText): Promise<void>;
}

/** The part that the phone or the browser provides. */
export type SystemNotifications = Omit<NotificationService, 'send'>;

export interface NotificationText {
  title: string;
  body: string;
  /** The screen that a tap opens, as its web address. */
  path: string;
}
