import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../core/dates/calendar-date';
import {
  dismissDeadline,
  getNextAnniversary,
  renewDeadline,
  type Deadline,
} from '../core/reminders/deadlines';
import { formatDate } from '../locales/format-date';
import { showSnackbar } from '../state/snackbar-store';
import { useAsyncAction } from '../state/use-async-action';
import { useToday } from '../state/use-today';
import { useVault } from '../state/vault-context';
import { Chip } from '../ui/chip';
import { ListRow } from '../ui/list-row';
import { spacing } from '../ui/theme';
import { DatePickerSheet } from './date-picker-sheet';
import { DeadlineBadge } from './deadline-badge';
import { DocumentThumbnail } from './document-thumbnail';

interface DeadlineRowProps {
  readonly deadline: Deadline;
}

export function getDeadlineKey({ document, date }: Deadline): string {
  return `${document.id}/${date}`;
}

function OverdueActions({ deadline }: DeadlineRowProps): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'deadlines' });
  const vault = useVault();
  const today = useToday();
  const { title } = deadline.document;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const renewAction = useAsyncAction(async (newDate: CalendarDate) => {
    await renewDeadline(vault, deadline, newDate);
    showSnackbar({ message: t('renewedMessage', { title, date: formatDate(newDate, today) }) });
  });
  const dismissAction = useAsyncAction(async () => {
    const undoDismissal = await dismissDeadline(vault, deadline);
    showSnackbar({ message: t('dismissedMessage', { title }), onUndo: undoDismissal });
  });
  return (
    <View style={styles.actions}>
      <Chip
        label={t('renewed')}
        aria-label={t('renewedLabel', { title })}
        leadingIcon="refresh"
        onPress={() => setIsPickerOpen(true)}
      />
      <Chip
        label={t('dismiss')}
        aria-label={t('dismissLabel', { title })}
        onPress={() => dismissAction.run()}
      />
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={t('newDate')}
        value={getNextAnniversary(deadline.date, today)}
        onSelect={renewAction.run}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

export function DeadlineRow({ deadline }: DeadlineRowProps): ReactNode {
  const { t } = useTranslation('reminders', { keyPrefix: 'deadlines' });
  const navigation = useNavigation();
  const today = useToday();
  const { document, date, kind } = deadline;
  const isOverdue = date < today;
  return (
    <View>
      <ListRow
        leading={<DocumentThumbnail hash={document.thumbnailHash} />}
        title={document.title}
        titleLineCount={2}
        subtitle={t(`${isOverdue ? 'overdue' : 'upcoming'}.${kind}`, {
          date: formatDate(date, today),
        })}
        badge={<DeadlineBadge date={date} />}
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
      />
      {isOverdue && <OverdueActions deadline={deadline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingLeft: 66,
    paddingBottom: spacing.xs,
  },
});
