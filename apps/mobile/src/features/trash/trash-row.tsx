import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentThumbnail } from '../../components/document-thumbnail';
import { getDeadlineUrgency } from '../../core/dates/deadline-urgency';
import type { DocumentSummary } from '../../core/documents/document';
import { countDaysUntilPurge } from '../../core/library/trash';
import { usePlatform } from '../../state/platform-context';
import { useDocumentActions } from '../../state/use-document-actions';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { TextButton } from '../../ui/text-button';
import { spacing } from '../../ui/theme';
import { useHasLargeText } from '../../ui/use-has-large-text';

interface TrashRowProps {
  readonly document: DocumentSummary;
  /** Called for a long press and for the equivalent accessibility action. */
  readonly onRequestPurge: () => void;
}

export function TrashRow({ document, onRequestPurge }: TrashRowProps): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const nowEpochMs = usePlatform().clock.getEpochMs();
  const { restoreAction } = useDocumentActions([document.id]);
  const hasLargeText = useHasLargeText();
  const restoreLabel = t('trash.restoreDocument', { title: document.title });
  const dayCount = countDaysUntilPurge(document.deletedAt ?? nowEpochMs, nowEpochMs);
  return (
    <View style={styles.container}>
      <ListRow
        title={document.title}
        titleLineCount={2}
        subtitle={t('trash.daysLeft', { count: dayCount })}
        subtitleColor={getDeadlineUrgency(dayCount) === 'imminent' ? 'danger' : 'secondary'}
        leading={<DocumentThumbnail hash={document.thumbnailHash} />}
        accessibilityActions={[{ name: 'longpress', label: t('trash.purge') }]}
        onAccessibilityAction={onRequestPurge}
        onPress={() => navigation.navigate('Document', { documentId: document.id })}
        onLongPress={onRequestPurge}
        style={styles.row}
      />
      {hasLargeText ? (
        <IconButton icon="arrow-undo-outline" label={restoreLabel} onPress={restoreAction.run} />
      ) : (
        <TextButton
          label={t('trash.restore')}
          accessibilityLabel={restoreLabel}
          onPress={restoreAction.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  row: { flex: 1 },
});
