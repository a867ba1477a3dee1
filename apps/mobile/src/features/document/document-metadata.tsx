import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentSuggestions } from '../../components/document-suggestions';
import { DocumentText } from '../../components/document-text';
import { ReminderSection } from '../../components/reminder-section';
import { getCalendarDate } from '../../core/dates/calendar-date';
import type { Document } from '../../core/documents/document';
import { formatFullDate } from '../../locales/format-date';
import { joinLabels } from '../../locales/join-labels';
import { usePlatform } from '../../state/platform-context';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { DetailsCard } from './details-card';

const TAB_NAMES = ['details', 'text'] as const;

function DetailsTab({ document }: { readonly document: Document }): ReactNode {
  const { t } = useTranslation('document');
  const { clock } = usePlatform();
  const isEditable = document.deletedAt === null;
  const createdDate = getCalendarDate(document.createdAt, clock.getTimeZone());
  return (
    <>
      {isEditable && <DocumentSuggestions document={document} />}
      <DetailsCard document={document} />
      {isEditable && <ReminderSection document={document} />}
      <Text variant="secondary" color="secondary" align="center">
        {t('added', { date: formatFullDate(createdDate) })}
      </Text>
    </>
  );
}

/** The title, and the Details and Text tabs. */
export function DocumentMetadata({ document }: { readonly document: Document }): ReactNode {
  const { t } = useTranslation(['document', 'common']);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('details');
  const { title, docType, folderName, tags } = document;
  const typeLabel = docType === 'other' ? null : t(`common:documentTypes.${docType}`);
  return (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="itemTitle">
          {title}
        </Text>
        <Text variant="secondary" color="secondary">
          {joinLabels([typeLabel, folderName ?? t('common:unfiled'), ...tags])}
        </Text>
      </View>
      <SegmentedControl
        label={t('tabs.label')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'details' ? (
        <DetailsTab document={document} />
      ) : (
        <DocumentText document={document} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ titles: { gap: 2, paddingHorizontal: spacing.xs } });
