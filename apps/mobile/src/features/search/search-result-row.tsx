import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentThumbnail } from '../../components/document-thumbnail';
import { getCalendarDate } from '../../core/dates/calendar-date';
import type { SearchMatch, SearchResult } from '../../core/search/search-documents';
import { isDateField } from '../../core/search/search-fields';
import { highlightWholeText, type HighlightedText } from '../../core/search/snippet';
import { formatFullDate, formatRelativeDate } from '../../locales/format-date';
import { joinLabels } from '../../locales/join-labels';
import { usePlatform } from '../../state/platform-context';
import { useToday } from '../../state/use-today';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { HighlightedSpans } from './highlighted-spans';

interface SearchResultRowProps {
  readonly result: SearchResult;
  readonly onPress: () => void;
}

function formatSnippet({ source, snippet }: SearchMatch): HighlightedText {
  return source !== 'page' && isDateField(source)
    ? highlightWholeText(formatFullDate(snippet.text))
    : snippet;
}

export function SearchResultRow({
  result: { document, title, match },
  onPress,
}: SearchResultRowProps): ReactNode {
  const { t } = useTranslation('search');
  const { clock } = usePlatform();
  const today = useToday();

  function getLocationLabel(): string {
    if (match?.source === 'folderName') return t('filters.folder');
    if (match?.source === 'page')
      return joinLabels([document.folderName, t('page', { pageNumber: match.pageIndex + 1 })]);
    if (match !== null) return joinLabels([document.folderName, t(`fields.${match.source}`)]);
    const updatedDate = getCalendarDate(document.updatedAt, clock.getTimeZone());
    return joinLabels([document.folderName, formatRelativeDate(updatedDate, today)]);
  }

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <DocumentThumbnail hash={document.thumbnailHash} />
      <View style={styles.texts}>
        <Text numberOfLines={2}>
          <HighlightedSpans {...title} />
        </Text>
        {match !== null && (
          <Text variant="secondary" color="body" numberOfLines={1}>
            <HighlightedSpans {...formatSnippet(match)} />
          </Text>
        )}
        <Text variant="secondary" color="secondary" numberOfLines={1}>
          {getLocationLabel()}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
