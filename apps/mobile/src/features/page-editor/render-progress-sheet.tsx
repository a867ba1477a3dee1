import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RenderProgress } from '../../core/scanning/render-draft';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

interface RenderProgressSheetProps {
  readonly progress: RenderProgress;
  readonly onCancel: () => void;
}

export function RenderProgressSheet({ progress, onCancel }: RenderProgressSheetProps): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const { completedCount, totalCount } = progress;
  return (
    <Sheet
      isOpen
      variant="prompt"
      title={t('editor.rendering')}
      isSwipeEnabled={false}
      onClose={onCancel}
    >
      <View style={styles.content}>
        <Text color="body">
          {t('editor.title', { pageNumber: completedCount + 1, pageCount: totalCount })}
        </Text>
        <ProgressBar label={t('editor.rendering')} fraction={completedCount / totalCount} />
        <Button variant="plain" label={t('common:cancel')} onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.xs } });
