import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ImportProgress } from '../../core/import/run-import';
import { joinLabels } from '../../locales/join-labels';
import { Card } from '../../ui/card';
import { IconCircle } from '../../ui/icon-tile';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';

export function ImportProgressCard({ progress }: { readonly progress: ImportProgress }): ReactNode {
  const { t } = useTranslation('scan');
  const { fileName, fileIndex, fileCount, pageIndex, pageCount } = progress;
  const position = joinLabels([
    fileCount > 1 ? t('import.filePosition', { fileNumber: fileIndex + 1, fileCount }) : null,
    pageCount > 1 ? t('editor.title', { pageNumber: pageIndex + 1, pageCount }) : null,
  ]);
  // The current page counts as half done, so that a single photo shows progress too.
  const fraction = (fileIndex + (pageIndex + 0.5) / pageCount) / fileCount;

  return (
    <Card>
      <View style={styles.row}>
        <IconCircle icon="download-outline" size={44} />
        <View style={styles.texts}>
          <Text variant="button" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="secondary" color="secondary">
            {position || t('import.importing')}
          </Text>
        </View>
        <ActivityIndicator aria-hidden color={useColors().secondary} />
      </View>
      <ProgressBar label={t('import.importing')} fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
