/** Android's notification channels. The server names `messages` in its pushes. */
export type NotificationChannel = "messages" | "reminders" | "safety";

export interface LocalNotification {
  /** A notification replaces the shown or scheduled one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** What `PushService.onTap` receives. */
  data: Record<string, unknown>;
}

/** Without the permission every call still resolves, and nothing is shown. */
export interface Notifications {
  /** Creates the channels, or renames them in the user's language. */
  setChannelNames(names: Record<NotificationChannel, string>): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** `deviceTime` is on the phone's own clock. Android may be minutes late; iOS keeps 64. */
  schedule(notification: LocalNotification, deviceTime: number): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Removes a scheduled or shown notification, if there is one. */
  cancel(id: string): Promise<void>;
}
