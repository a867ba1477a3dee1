import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExportPage } from '../../core/export/export-documents';
import { getRedactedRegions } from '../../core/export/export-options';
import { readPageWords } from '../../core/export/page-content';
import { toggleWordRedaction } from '../../core/export/redaction';
import type { Rectangle } from '../../core/geometry/shapes';
import { useVault } from '../../state/vault-context';
import { Button } from '../../ui/button';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useBackHandler } from '../../ui/use-back-handler';
import { useBottomInset } from '../../ui/use-insets';
import { PageStepper } from './page-stepper';
import { RedactionCanvas } from './redaction-canvas';
import type { ExportFormProps, ExportFormValues } from './use-export-form';
import { WordListSheet } from './word-list-sheet';

/** Restoring the page too keeps Undo from revealing a region that is not on screen. */
type UndoEntry = Pick<ExportFormValues, 'redactionPageId' | 'redactionsByImageHash'>;

interface RedactionEditorProps extends ExportFormProps {
  readonly page: ExportPage;
}

/** The full-screen editor of the regions to hide on the selected pages. */
export function RedactionEditor({ form, page, onChange }: RedactionEditorProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const vault = useVault();
  const { selectedPages, values } = form;
  const [undoStack, setUndoStack] = useState<readonly UndoEntry[]>([]);
  const [isWordListOpen, setIsWordListOpen] = useState(false);
  const { data: words = [], isPending: isRecognizing } = useQuery({
    queryKey: ['exportPageWords', page.id],
    queryFn: () => readPageWords(vault, page),
  });
  const regions = getRedactedRegions(values, page);
  const hint = t(words.length > 0 ? 'redaction.hint' : 'redaction.hintWithoutWords');

  function setRegions(nextRegions: readonly Rectangle[]): void {
    const { redactionPageId, redactionsByImageHash } = values;
    vault.ports.haptics.playFeedback('selection');
    setUndoStack([...undoStack, { redactionPageId, redactionsByImageHash }]);
    onChange({
      redactionsByImageHash: { ...redactionsByImageHash, [page.imageHash]: nextRegions },
    });
  }

  function undoChange(): void {
    onChange(undoStack.at(-1) ?? {});
    setUndoStack(undoStack.slice(0, -1));
  }

  function closeEditor(): void {
    onChange({ redactionPageId: null });
  }

  useBackHandler(true, closeEditor);
  return (
    <Screen
      header={
        <NavigationBar
          title={t('redaction.title')}
          leading={
            <Button
              variant="outlined"
              size="compact"
              label={t('redaction.clear')}
              accessibilityLabel={t('redaction.clearLabel')}
              isDisabled={regions.length === 0}
              onPress={() => setRegions([])}
            />
          }
          trailing={<Button size="compact" label={t('common:done')} onPress={closeEditor} />}
        />
      }
    >
      <View style={[styles.content, { paddingBottom: useBottomInset() }]}>
        <RedactionCanvas
          key={page.id}
          page={page}
          words={words}
          regions={regions}
          onChange={setRegions}
        />
        {selectedPages.length > 1 && (
          <PageStepper
            pageIndex={selectedPages.indexOf(page)}
            pageCount={selectedPages.length}
            onChange={(pageIndex) =>
              onChange({ redactionPageId: (selectedPages[pageIndex] ?? page).id })
            }
          />
        )}
        <Text variant="secondary" color="secondary" align="center">
          {`${isRecognizing ? t('redaction.hintWhileReading') : hint}\n${t('redaction.footnote')}`}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant="outlined"
            size="compact"
            icon="text-outline"
            label={t('redaction.words')}
            isDisabled={words.length === 0}
            onPress={() => setIsWordListOpen(true)}
            style={styles.button}
          />
          <Button
            variant="outlined"
            size="compact"
            icon="arrow-undo-outline"
            label={t('common:undo')}
            isDisabled={undoStack.length === 0}
            onPress={undoChange}
            style={styles.button}
          />
        </View>
      </View>
      <WordListSheet
        isOpen={isWordListOpen}
        words={words}
        regions={regions}
        imageSize={page}
        onToggle={(word) => setRegions(toggleWordRedaction(regions, word, page))}
        onClose={() => setIsWordListOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
