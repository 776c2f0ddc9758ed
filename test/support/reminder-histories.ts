import { addMinutes } from 'date-fns/addMinutes';
import * as fc from 'fast-check';

import type { Settings } from '@/types/settings';

import { createTestApp, type TestApp } from './create-test-app';

/** Each history starts a few days before a daylight saving change in its zone. */
const STARTS = [
  { timeZone: 'Europe/London', time: '2027-03-25T12:00' },
  { timeZone: 'America/New_York', time: '2027-11-04T12:00' },
  { timeZone: 'Australia/Lord_Howe', time: '2027-10-01T12:00' },
  { timeZone: 'America/Santiago', time: '2027-09-02T12:00' },
  { timeZone: 'Pacific/Auckland', time: '2027-04-01T12:00' },
];

const timeArbitrary = fc.constantFrom(
  '00:00',
  '01:30',
  '02:30',
  '06:00',
  '09:00',
  '18:00',
  '23:30',
);
const minutesArbitrary = fc.integer({ min: 1, max: 3 * 24 * 60 });

const settingsArbitrary: fc.Arbitrary<Partial<Settings>> = fc.oneof(
  fc.record({ digestTime: timeArbitrary }),
  fc.record({ digestMax: fc.integer({ min: 5, max: 8 }) }),
  fc.record({ digestEnabled: fc.boolean() }),
  fc.record({ customRemindersEnabled: fc.boolean() }),
  fc.record({ weeklyDay: fc.nat(6), weeklyTime: timeArbitrary }),
  fc.record({
    quietStart: fc.constantFrom('21:00', '22:00', '00:30'),
    quietEnd: fc.constantFrom('02:15', '07:00', '09:30'),
  }),
);

const ITEM_ACTIONS = ['open', 'skip', 'archive', 'delete', 'restore', 'keep', 'remind'] as const;

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ waitMinutes: minutesArbitrary }) },
  { weight: 2, arbitrary: fc.record({ settings: settingsArbitrary }) },
  { weight: 1, arbitrary: fc.record({ saveCount: fc.integer({ min: 1, max: 9 }) }) },
  {
    weight: 5,
    arbitrary: fc.record({
      action: fc.constantFrom(...ITEM_ACTIONS, 'laterToday', 'tomorrow', 'nextWeek'),
      itemIndex: fc.nat(),
      minutes: minutesArbitrary,
    }),
  },
);

export const historyArbitrary = fc.record({
  start: fc.constantFrom(...STARTS),
  steps: fc.array(stepArbitrary, { minLength: 8, maxLength: 24 }),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type ItemStep = Extract<Generated<typeof stepArbitrary>, { action: string }>;

interface PlayOptions {
  /** How often the app is opened, without any action, during each wait. */
  extraOpenCount?: number;
  afterStep?: (app: TestApp) => Promise<void> | void;
}

export async function playHistory(
  { start, steps }: Generated<typeof historyArbitrary>,
  { extraOpenCount = 0, afterStep }: PlayOptions = {},
): Promise<TestApp> {
  setTimeZone(start.timeZone);
  const app = createTestApp();
  app.clock.setNow(start.time);
  const itemIds = await app.saveLinks(3);

  for (const step of steps) {
    if ('waitMinutes' in step) await waitMinutes(app, step.waitMinutes, extraOpenCount);
    else if ('settings' in step) await app.services.settings.updateSettings(step.settings);
    else if ('saveCount' in step) itemIds.push(...(await app.saveLinks(step.saveCount)));
    else await actOnItem(app, itemIds[step.itemIndex % itemIds.length] ?? '', step);
    await app.services.notifications.syncNotifications();
    await afterStep?.(app);
  }
  return app;
}

async function waitMinutes(app: TestApp, minuteCount: number, openCount: number): Promise<void> {
  const startTime = app.clock.getNow();
  for (let index = 1; index <= openCount; index += 1) {
    await app.openAppAt(addMinutes(startTime, Math.floor((minuteCount * index) / (openCount + 1))));
  }
  app.clock.setNow(addMinutes(startTime, minuteCount));
}

function actOnItem({ services, clock }: TestApp, itemId: string, { action, minutes }: ItemStep) {
  const { items, digest } = services;
  switch (action) {
    case 'open':
      return items.markItemOpened(itemId);
    case 'skip':
      return digest.getDigest().then(({ run }) => run && digest.skipItem(run.id, itemId));
    case 'archive':
      return items.archiveItems([itemId]);
    case 'delete':
      return items.deleteItems([itemId]);
    case 'restore':
      return items.restoreItems([itemId]);
    case 'keep':
      return items.setReminder([itemId], { mode: 'digest' });
    case 'remind': {
      const dueAt = addMinutes(clock.getNow(), minutes).toISOString();
      return items.setReminder([itemId], { mode: 'custom', dueAt });
    }
    default:
      return items.snoozeItems([itemId], { preset: action });
  }
}
