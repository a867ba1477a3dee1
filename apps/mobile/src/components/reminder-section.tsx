import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '../core/documents/document';
import { addExpiryReminder } from '../core/reminders/expiry-reminder';
import {
  getFirstSchedulableDate,
  listUpcomingNotificationDates,
  NOTIFICATION_TIME,
} from '../core/reminders/notification-dates';
import type { Reminder } from '../core/reminders/reminder';
import { listReminders } from '../core/reminders/reminder-repository';
import { formatDate } from '../locales/format-date';
import { useAsyncAction } from '../state/use-async-action';
import { useToday } from '../state/use-today';
import { useVaultQuery } from '../state/use-vault-query';
import { useVault } from '../state/vault-context';
import { ListCard } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { NotificationPermissionBanner } from './notification-permission-banner';
import { QueryBoundary } from './query-boundary';

function ReminderRow({
  reminder,
  onPress,
}: {
  readonly reminder: Reminder;
  readonly onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const { clock } = useVault().ports;

  function getSubtitle(): string {
    const date = formatDate(reminder.targetDate, today);
    if (reminder.isDone) return t('section.done', { date });
    const [nextDate] = listUpcomingNotificationDates(reminder, getFirstSchedulableDate(clock));
    if (nextDate === undefined) return t('section.noneLeft', { date });
    return t('section.next', { date: formatDate(nextDate, today), time: NOTIFICATION_TIME });
  }

  return (
    <ListRow
      leading={
        reminder.isDone ? (
          <IconTile icon="checkmark" fill="neutralFill" />
        ) : (
          <IconTile icon="notifications-outline" />
        )
      }
      title={t(`titles.${reminder.kind}`)}
      subtitle={getSubtitle()}
      hasChevron
      onPress={onPress}
    />
  );
}

/** A document's reminders, with the rows that add one. */
export function ReminderSection({ document }: { readonly document: Document }): ReactNode {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const vault = useVault();
  const today = useToday();
  const { id: documentId, expiryDate } = document;
  const query = useVaultQuery(['reminders', documentId], ({ database }) =>
    listReminders(database, documentId),
  );
  const expiryReminderAction = useAsyncAction(() => addExpiryReminder(vault, documentId));

  const hasFutureExpiry = expiryDate !== null && expiryDate > today;
  return (
    <QueryBoundary query={query}>
      {(reminders) => (
        <>
          {reminders.some(({ isDone }) => !isDone) && <NotificationPermissionBanner />}
          <ListCard dividerInset="icon">
            {reminders.map((reminder) => (
              <ReminderRow
                key={reminder.id}
                reminder={reminder}
                onPress={() =>
                  navigation.navigate('ReminderEditor', { documentId, reminderId: reminder.id })
                }
              />
            ))}
            {hasFutureExpiry && reminders.every(({ targetDate }) => targetDate !== expiryDate) && (
              <ListRow
                leading={<IconTile icon="notifications-outline" />}
                title={t('section.addForExpiry')}
                onPress={() => expiryReminderAction.run()}
              />
            )}
            <ListRow
              leading={<IconTile icon="add" fill="slateFill" />}
              title={t('section.add')}
              hasChevron
              onPress={() => navigation.navigate('ReminderEditor', { documentId })}
            />
          </ListCard>
        </>
      )}
    </QueryBoundary>
  );
}
