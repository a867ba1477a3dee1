import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addTestDocument } from '../../../test/test-documents';
import { createTestPorts, type TestPorts } from '../../../test/test-ports';
import { createTestVault, reopenVault } from '../../../test/test-vault';
import reminderStrings from '../../locales/en/reminders.json';
import { addDays } from '../dates/calendar-date';
import { updateDocumentDetails } from '../documents/document-repository';
import { restoreDocuments, trashDocuments } from '../library/trash';
import type { Vault } from '../vault/vault';
import { reconcileNotifications } from './notification-reconciler';
import { LEAD_DAY_OPTIONS, type LeadDayCount, type ReminderFields } from './reminder';
import { deleteReminder, saveReminder } from './reminder-repository';

const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
];
const LOCAL_TIME_FORMATS = new Map(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
  ]),
);

interface ModelDocument {
  id: string;
  title: string;
  expiryDate: string;
  isTrashed: boolean;
  reminders: (ReminderFields & { id: string; followsExpiry: boolean })[];
}
interface Device {
  ports: TestPorts;
  vault: Vault;
}
interface StepValues {
  date: string;
  leadDays: LeadDayCount[];
  timeZone: string;
  hourCount: number;
}

async function addReminder(
  { vault }: Device,
  document: ModelDocument,
  targetDate: string,
  leadDays: LeadDayCount[],
) {
  const fields = { kind: 'other', targetDate, leadDays } as const;
  const id = await saveReminder(vault, { ...fields, documentId: document.id });
  document.reminders.push({ ...fields, id, followsExpiry: targetDate === document.expiryDate });
}

const COMMANDS: Record<
  string,
  (device: Device, document: ModelDocument, values: StepValues) => Promise<void>
> = {
  addOwnReminder: (device, document, { date, leadDays }) =>
    addReminder(device, document, date, leadDays),
  addExpiryReminder: (device, document, { leadDays }) =>
    addReminder(device, document, document.expiryDate, leadDays),
  async deleteReminder({ vault }, document) {
    await deleteReminder(vault, document.reminders.shift()?.id ?? 'missing');
  },
  async editExpiryDate({ vault }, document, { date }) {
    await updateDocumentDetails(vault, document.id, { expiryDate: date });
    document.expiryDate = date;
    for (const reminder of document.reminders)
      if (reminder.followsExpiry) reminder.targetDate = date;
  },
  async renameDocument({ vault }, document) {
    document.title += '+';
    await updateDocumentDetails(vault, document.id, { title: document.title });
  },
  async trashDocument({ vault }, document) {
    await trashDocuments(vault, [document.id]);
    document.isTrashed = true;
  },
  async restoreDocument({ vault }, document) {
    await restoreDocuments(vault, [document.id]);
    document.isTrashed = false;
  },
  async restartApp(device) {
    device.vault = await reopenVault(device.vault);
  },
  async changeTimeZone({ ports }, _document, { timeZone }) {
    ports.clock.setTimeZone(timeZone);
  },
  async advanceTime({ ports }, _document, { hourCount }) {
    ports.clock.advanceTime(hourCount * 3_600_000);
    ports.notificationScheduler.deliverDueNotifications(ports.clock.getEpochMs());
  },
};

const stepArbitrary = fc.record({
  runCommand: fc.constantFrom(...Object.values(COMMANDS)),
  isFirstDocument: fc.boolean(),
  date: fc.nat(150).map((dayCount) => addDays('2027-01-05', dayCount)),
  leadDays: fc.subarray([...LEAD_DAY_OPTIONS]),
  timeZone: fc.constantFrom(...TIME_ZONES),
  hourCount: fc.nat(500),
});

/** Returns "yyyy-mm-dd hh:mm:ss" through Intl, independently of the code under test. */
function formatLocalTime(epochMs: number, { clock }: TestPorts) {
  return LOCAL_TIME_FORMATS.get(clock.getTimeZone())!.format(epochMs);
}

function describeExpectedNotifications(documents: ModelDocument[], ports: TestPorts) {
  const currentTime = formatLocalTime(ports.clock.getEpochMs(), ports);
  return documents
    .filter(({ isTrashed }) => !isTrashed)
    .flatMap(({ title, reminders }) => {
      const times = reminders.flatMap(({ targetDate, leadDays }) =>
        leadDays.map((dayCount) => `${addDays(targetDate, -dayCount)} 09:00:00`),
      );
      return [...new Set(times)]
        .filter((time) => time > currentTime)
        .map((time) => `${time} ${title}`);
    })
    .sort();
}

function describePendingNotifications(ports: TestPorts) {
  return [...ports.notificationScheduler.pendingNotifications.values()]
    .map(({ triggerEpochMs, title }) => `${formatLocalTime(triggerEpochMs, ports)} ${title}`)
    .sort();
}

async function addModelDocument(vault: Vault, title: string): Promise<ModelDocument> {
  const details = { title, expiryDate: '2027-04-20' };
  return {
    ...details,
    id: await addTestDocument(vault, { ...details, pageTexts: [] }),
    isTrashed: false,
    reminders: [],
  };
}

test('the OS holds exactly the expected notifications after any sequence of changes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }), async (steps) => {
      const ports = await createTestPorts();
      ports.notificationScheduler.permission.status = 'granted';
      const device = { ports, vault: await createTestVault(ports) };
      const firstDocument = await addModelDocument(device.vault, 'First');
      const secondDocument = await addModelDocument(device.vault, 'Second');

      for (const { runCommand, isFirstDocument, ...values } of steps) {
        await runCommand(device, isFirstDocument ? firstDocument : secondDocument, values);
        await reconcileNotifications(device.vault, reminderStrings.notification);
        expect(describePendingNotifications(ports)).toEqual(
          describeExpectedNotifications([firstDocument, secondDocument], ports),
        );
      }
      await device.vault.close();
    }),
    { numRuns: 25 },
  );
});
