import * as Notifications from 'expo-notifications';

import { createNotifier } from '@/adapters/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const FIRE_AT = new Date('2027-03-02T09:00Z');
const REQUEST = {
  identifier: 'item:1',
  content: { data: { route: '/item/1', fireAt: '2027-03-02T09:00:00.000Z' } },
};

function scheduleReminder(isGranted: boolean) {
  mocks.getPermissionsAsync.mockResolvedValue({ granted: isGranted, canAskAgain: true });
  return createNotifier().schedule('item:1', FIRE_AT, 'Lamp', 'For Mum', '/item/1', 'item');
}

it('schedules an individual reminder on its channel, with its actions', async () => {
  await scheduleReminder(true);

  expect(mocks.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'item:1',
    content: {
      title: 'Lamp',
      body: 'For Mum',
      sound: true,
      data: REQUEST.content.data,
      categoryIdentifier: 'item',
    },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'item' },
  });
});

it('registers Done and Snooze as actions that open the app', async () => {
  await scheduleReminder(true);

  expect(mocks.setNotificationCategoryAsync).toHaveBeenCalledWith('item', [
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
  ]);
});

it('resolves with denied and schedules nothing without permission', async () => {
  expect(await scheduleReminder(false)).toBe('denied');
  expect(mocks.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('creates the channels before it prompts', async () => {
  let channelIdsAtPrompt: unknown[] = [];
  mocks.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIdsAtPrompt = mocks.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true, canAskAgain: true };
  });

  await createNotifier().requestPermission();

  expect(channelIdsAtPrompt).toEqual(['digest', 'review', 'item']);
});

it('shows a notification that arrives in the foreground', async () => {
  createNotifier();

  const [handler] = mocks.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reads the time of a pending notification from its data', async () => {
  mocks.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

  expect(await createNotifier().getPending()).toEqual([{ id: 'item:1', fireAt: FIRE_AT }]);
});

it('lists the ids of delivered notifications', async () => {
  mocks.getPresentedNotificationsAsync.mockResolvedValue([{ request: REQUEST }]);

  expect(await createNotifier().getDeliveredIds()).toEqual(['item:1']);
});

it.each([
  ['cancel', 'cancelScheduledNotificationAsync'],
  ['dismiss', 'dismissNotificationAsync'],
] as const)('passes the id of %s to %s', async (method, libraryFunction) => {
  await createNotifier()[method]('item:1');

  expect(mocks[libraryFunction]).toHaveBeenCalledWith('item:1');
});

it('delivers a launch tap once when it also arrives as an event', () => {
  const response = { actionIdentifier: 'done', notification: { request: REQUEST } };
  mocks.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createNotifier().subscribeToResponses(listener);
  mocks.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[{ id: 'item:1', route: '/item/1', action: 'done' }]]);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});
