import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canToggleWord, isWordRedacted } from '../../core/export/redaction';
import type { Rectangle, Size } from '../../core/geometry/shapes';
import type { OcrWord } from '../../core/ocr/ocr-blob';
import { Chip } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';

/** A dense page has about 600 words, too many to mount while the sheet opens. */
const WORDS_PER_BATCH = 120;

interface WordListProps {
  readonly words: readonly OcrWord[];
  readonly regions: readonly Rectangle[];
  readonly imageSize: Size;
  readonly onToggle: (word: OcrWord) => void;
}

interface WordListSheetProps extends WordListProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

function WordList({ words, regions, imageSize, onToggle }: WordListProps): ReactNode {
  const { t } = useTranslation('export');
  const [visibleWordCount, setVisibleWordCount] = useState(WORDS_PER_BATCH);
  return (
    <View style={styles.words}>
      {words.slice(0, visibleWordCount).map((word, index) => {
        const isRedacted = isWordRedacted(regions, word);
        return (
          <Chip
            key={index}
            role="checkbox"
            aria-checked={isRedacted}
            label={word.text}
            variant={isRedacted ? 'selected' : 'outlined'}
            disabled={!canToggleWord(regions, word, imageSize)}
            onPress={() => onToggle(word)}
          />
        );
      })}
      {words.length > visibleWordCount && (
        <Chip
          variant="suggestion"
          label={t('redaction.moreWords')}
          onPress={() => setVisibleWordCount(visibleWordCount + WORDS_PER_BATCH)}
        />
      )}
    </View>
  );
}

/** A page's words as full-size touch targets, for small print and screen readers. */
export function WordListSheet({ isOpen, onClose, ...listProps }: WordListSheetProps): ReactNode {
  const { t } = useTranslation('export');
  return (
    <Sheet isOpen={isOpen} title={t('redaction.wordsTitle')} onClose={onClose}>
      <WordList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
