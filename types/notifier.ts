import type { Unsubscribe } from '@/utils/event-emitter';

export type NotificationKind = 'digest' | 'review' | 'item';

export interface PlannedNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  route: string;
  kind: NotificationKind;
}

export interface NotificationPermission {
  isGranted: boolean;
  canAskAgain: boolean;
}

export interface NotificationResponse {
  id: string;
  route: string;
  action: 'open' | 'done' | 'snooze';
}

export interface Notifier {
  /** The number of scheduled notifications that the system holds safely. */
  readonly pendingLimit: number;
  /** Replaces any pending notification with the same `id`. Rejects a `fireAt` in the past. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    route: string,
    kind: NotificationKind,
  ): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getPending(): Promise<Pick<PlannedNotification, 'id' | 'fireAt'>[]>;
  getDeliveredIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  getPermissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Also delivers the response that launched the app, once. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
