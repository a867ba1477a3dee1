import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCalendarDate } from '../core/dates/calendar-date';
import type { DocumentSummary } from '../core/documents/document';
import { formatFullDate, formatRelativeDate } from '../locales/format-date';
import { joinLabels } from '../locales/join-labels';
import { usePlatform } from '../state/platform-context';
import { useToday } from '../state/use-today';
import { Badge } from '../ui/badge';
import { CheckIndicator } from '../ui/check-indicator';
import { createStylesHook } from '../ui/create-styles-hook';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { spacing } from '../ui/theme';
import { DeadlineBadge } from './deadline-badge';
import { DocumentThumbnail } from './document-thumbnail';

interface DocumentRowProps {
  readonly document: DocumentSummary;
  /** The date at the start of the subtitle. */
  readonly dateField?: 'createdAt' | 'updatedAt' | 'expiryDate';
  readonly showsFolderName?: boolean;
  /** Any value other than `undefined` makes the row a checkbox. */
  readonly isSelected?: boolean;
  readonly onPress: () => void;
  /** Called for a long press and for the equivalent accessibility action. */
  readonly onSelect?: () => void;
}

interface StatusIndicatorsProps {
  readonly document: DocumentSummary;
  readonly isExpired: boolean;
}

function StatusIndicators({ document, isExpired }: StatusIndicatorsProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { expiryDate, isStarred } = document;
  return (
    <View style={useStyles().indicators}>
      {isExpired && <Badge tone="danger" label={t('row.expiredBadge')} />}
      {!isExpired && expiryDate !== null && <DeadlineBadge date={expiryDate} />}
      {isStarred && (
        <View role="img" aria-label={t('common:starred')}>
          <Icon name="star" size={16} />
        </View>
      )}
    </View>
  );
}

export function DocumentRow({
  document,
  dateField = 'updatedAt',
  showsFolderName = true,
  isSelected,
  onPress,
  onSelect,
}: DocumentRowProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { clock } = usePlatform();
  const styles = useStyles();
  const today = useToday();
  const { expiryDate } = document;
  const isExpired = expiryDate !== null && expiryDate < today;

  function getDateLabel(): string {
    if (dateField !== 'expiryDate') {
      return formatRelativeDate(getCalendarDate(document[dateField], clock.getTimeZone()), today);
    }
    if (expiryDate === null) return t('row.noExpiry');
    return t(isExpired ? 'row.expired' : 'row.expires', { date: formatFullDate(expiryDate) });
  }

  const subtitle = joinLabels([
    document.ocrStatus === 'pending' ? t('common:readingText') : getDateLabel(),
    t('common:pageCount', { count: document.pageCount }),
    showsFolderName ? document.folderName : null,
  ]);

  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      accessibilityActions={onSelect && [{ name: 'longpress', label: t('row.select') }]}
      onAccessibilityAction={onSelect}
      title={document.title}
      titleLineCount={2}
      subtitle={subtitle}
      subtitleLineCount={1}
      subtitleColor={isSelected ? 'body' : 'secondary'}
      leading={
        <>
          {isSelected !== undefined && <CheckIndicator isChecked={isSelected} />}
          <DocumentThumbnail hash={document.thumbnailHash} />
        </>
      }
      badge={<StatusIndicators document={document} isExpired={isExpired} />}
      onPress={onPress}
      onLongPress={onSelect}
      style={isSelected && styles.selected}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  selected: { backgroundColor: colors.fill },
  indicators: { alignItems: 'flex-end', gap: spacing.xs },
}));
