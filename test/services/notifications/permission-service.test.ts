import { createTestApp } from '@/test/support/create-test-app';

it('prompts only at the first reminder choice', async () => {
  const { notifier, services } = createTestApp();
  notifier.setPermission('unasked');
  const { takeReminderPrompt } = services.permissions;

  const prompts = [
    await takeReminderPrompt('none'),
    await takeReminderPrompt('digest'),
    await takeReminderPrompt('digest'),
  ];

  expect(prompts).toEqual([null, 'notifications', null]);
});

it('reports a denial even though Android could ask again', async () => {
  const { notifier, services } = createTestApp();
  notifier.setPermission('unasked');
  jest
    .spyOn(notifier, 'requestPermission')
    .mockResolvedValue({ isGranted: false, canAskAgain: true });

  await services.permissions.requestPermission();

  expect(await services.permissions.getPermissionState()).toBe('denied');
});

it('offers exact alarms once, after a custom reminder', async () => {
  const { systemSettings, services } = createTestApp();
  systemSettings.openExactAlarmSettings = async () => undefined;
  const { takeReminderPrompt } = services.permissions;

  const prompts = [
    await takeReminderPrompt('digest'),
    await takeReminderPrompt('custom'),
    await takeReminderPrompt('custom'),
  ];

  expect(prompts).toEqual([null, 'exactAlarms', null]);
});
