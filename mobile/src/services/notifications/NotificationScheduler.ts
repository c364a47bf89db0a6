export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationRequest {
  /** Scheduling the same identifier again replaces the request. */
  identifier: string;
  fireAt: Date;
  title: string;
  body: string;
}

export interface NotificationScheduler {
  /** `undetermined` means that the system can still show its prompt. */
  getPermission(): Promise<NotificationPermission>;
  /** Android needs its channel, named `channelName` in the system settings, before the prompt. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Creates or renames the Android channel. Call it before `schedule`. */
  registerChannel(channelName: string): Promise<void>;
  schedule(request: NotificationRequest): Promise<void>;
  cancel(identifier: string): Promise<void>;
  listPendingIdentifiers(): Promise<string[]>;
  listDeliveredIdentifiers(): Promise<string[]>;
  dismiss(identifier: string): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  removeAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (identifier: string) => void): () => void;
  /** Opens Android's "Alarms & reminders" page. `null` where there is none. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
