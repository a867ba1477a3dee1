import { beforeEach, expect, test, vi } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault } from '../../../test/test-vault';
import reminderStrings from '../../locales/en/reminders.json';
import { addDays } from '../dates/calendar-date';
import { trashDocuments } from '../library/trash';
import type { Vault } from '../vault/vault';
import { reconcileNotifications, startNotificationReconciler } from './notification-reconciler';
import type { LeadDayCount } from './reminder';
import { saveReminder } from './reminder-repository';

const TEXTS = reminderStrings.notification;

let ports: TestPorts;
let vault: Vault;
let documentId: string;

beforeEach(async () => {
  ports = await createTestPorts();
  ports.notificationScheduler.permission.status = 'granted';
  vault = await createTestVault(ports);
  documentId = await addTestDocument(vault, { title: 'Passport', docNumber: 'X48219370' });
});

function addReminder(targetDate: string, leadDays: LeadDayCount[]) {
  return saveReminder(vault, { documentId, kind: 'renewal', targetDate, leadDays });
}

function listPendingNotifications() {
  return [...ports.notificationScheduler.pendingNotifications.values()];
}

function listTriggerInstants() {
  return listPendingNotifications().map(({ triggerEpochMs }) =>
    new Date(triggerEpochMs).toISOString(),
  );
}

test('fires at 09:00 local time on both sides of a daylight saving change', async () => {
  await addReminder('2027-04-10', [30, 7]);

  await reconcileNotifications(vault, TEXTS);

  expect(listTriggerInstants()).toEqual(['2027-03-11T09:00:00.000Z', '2027-04-03T08:00:00.000Z']);
});

test('skips a lead day whose time has passed today', async () => {
  await addReminder('2027-01-17', [7, 1]);

  await reconcileNotifications(vault, TEXTS);

  expect(listTriggerInstants()).toEqual(['2027-01-16T09:00:00.000Z']);
});

test('shows only the title and the fixed text', async () => {
  await addReminder('2027-04-10', [7]);

  await reconcileNotifications(vault, TEXTS);

  expect(listPendingNotifications()).toMatchObject([
    { title: 'Passport', body: TEXTS.reminderBody, documentId },
  ]);
});

test('schedules the nearest 60 and one that asks to open the app', async () => {
  for (let index = 69; index >= 0; index--) await addReminder(addDays('2027-01-12', index), [1]);

  await reconcileNotifications(vault, TEXTS);

  expect(listPendingNotifications().slice(59)).toMatchObject([
    { documentId, triggerEpochMs: Date.parse('2027-03-11T09:00:00Z') },
    {
      documentId: null,
      body: TEXTS.overflowBody,
      triggerEpochMs: Date.parse('2027-03-12T09:00:00Z'),
    },
  ]);
});

test('keeps a due notification that an inexact alarm has not delivered yet', async () => {
  await addReminder('2027-01-12', [1]);
  await reconcileNotifications(vault, TEXTS);
  ports.clock.setEpochMs(Date.parse('2027-01-11T09:05:00Z'));

  await reconcileNotifications(vault, TEXTS);

  expect(listTriggerInstants()).toEqual(['2027-01-11T09:00:00.000Z']);
});

test('dismisses the delivered notifications of a deleted document', async () => {
  await addReminder('2027-01-12', [1]);
  await reconcileNotifications(vault, TEXTS);
  ports.notificationScheduler.deliverDueNotifications(Infinity);
  await trashDocuments(vault, [documentId]);

  await reconcileNotifications(vault, TEXTS);

  expect(await ports.notificationScheduler.listDeliveredNotifications()).toEqual([]);
});

test('schedules nothing without permission', async () => {
  ports.notificationScheduler.permission.status = 'blocked';
  await addReminder('2027-04-10', [7]);

  await reconcileNotifications(vault, TEXTS);

  expect(listPendingNotifications()).toEqual([]);
});

test('schedules a pending notification again after an unlock, as a force stop drops its alarm', async () => {
  await addReminder('2027-04-10', [7]);
  await reconcileNotifications(vault, TEXTS, new Set());
  const scheduleNotification = vi.spyOn(ports.notificationScheduler, 'scheduleNotification');

  await reconcileNotifications(vault, TEXTS, new Set());

  expect(scheduleNotification).toHaveBeenCalledOnce();
});

test('schedules an unchanged notification once per unlock', async () => {
  await addReminder('2027-04-10', [7]);
  const scheduledIds = new Set<string>();
  const scheduleNotification = vi.spyOn(ports.notificationScheduler, 'scheduleNotification');

  await reconcileNotifications(vault, TEXTS, scheduledIds);
  await reconcileNotifications(vault, TEXTS, scheduledIds);

  expect(scheduleNotification).toHaveBeenCalledOnce();
});

test('reconciles after a commit', async () => {
  startNotificationReconciler(vault, TEXTS);

  await addReminder('2027-02-10', [1]);

  await vi.waitFor(() => expect(listTriggerInstants()).toEqual(['2027-02-09T09:00:00.000Z']));
});

test('reconciles after a time zone change in the foreground', async () => {
  await addReminder('2027-02-10', [1]);
  startNotificationReconciler(vault, TEXTS);
  await vi.waitFor(() => expect(listPendingNotifications()).toHaveLength(1));

  ports.clock.setTimeZone('Asia/Tokyo');
  ports.clock.advanceTime(60_000);

  await vi.waitFor(() => expect(listTriggerInstants()).toEqual(['2027-02-09T00:00:00.000Z']));
});
