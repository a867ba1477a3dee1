import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../core/documents/document';
import {
  joinPageTexts,
  listPageTexts,
  retryFailedOcr,
  type PageText,
} from '../core/ocr/ocr-repository';
import { unwrapLines } from '../core/ocr/unwrap-lines';
import { showSnackbar } from '../state/snackbar-store';
import { useAsyncAction } from '../state/use-async-action';
import { useVaultQuery } from '../state/use-vault-query';
import { useVault } from '../state/vault-context';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { SelectableText } from '../ui/selectable-text';
import { StateCard } from '../ui/state-card';
import { Text } from '../ui/text';
import { TextButton } from '../ui/text-button';
import { spacing } from '../ui/theme';
import { QueryBoundary } from './query-boundary';

interface OcrStatusProps {
  readonly documentId: string;
  readonly pageTexts: readonly PageText[];
}

/** The state of the pages that have no text: a card if that is all of them, otherwise a banner. */
function OcrStatus({ documentId, pageTexts }: OcrStatusProps): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const vault = useVault();
  const retryAction = useAsyncAction(() => retryFailedOcr(vault, documentId));
  const retryButton = { label: t('text.retry'), onPress: retryAction.run };
  const pendingCount = pageTexts.filter(({ ocrStatus }) => ocrStatus === 'pending').length;
  const failedCount = pageTexts.filter(({ ocrStatus }) => ocrStatus === 'failed').length;
  const hasText = pageTexts.some(({ text }) => text !== '');

  if (pendingCount > 0) {
    return hasText ? (
      <Banner
        icon="scan-outline"
        tone="brand"
        message={t('text.pendingPages', { count: pendingCount })}
      />
    ) : (
      <StateCard
        icon="scan-outline"
        title={t('common:readingText')}
        message={t('text.pendingMessage')}
      />
    );
  }
  if (failedCount > 0) {
    return hasText ? (
      <Banner
        icon="alert-circle-outline"
        message={t('text.failedPages', { count: failedCount })}
        action={retryButton}
      />
    ) : (
      <StateCard
        icon="alert-circle-outline"
        tone="warning"
        title={t('text.failedTitle')}
        message={t('text.failedMessage')}
        action={retryButton}
      />
    );
  }
  return (
    !hasText && (
      <StateCard
        icon="text-outline"
        title={t('text.emptyTitle')}
        message={t('text.emptyMessage')}
      />
    )
  );
}

function PageTextCards({ pageTexts }: Pick<OcrStatusProps, 'pageTexts'>): ReactNode {
  const { t } = useTranslation('details');
  const { clipboard } = useVault().ports;
  const copyAction = useAsyncAction(async (text: string) => {
    await clipboard.copyText(text);
    showSnackbar({ message: t('text.copied') });
  });
  const pagesWithText = pageTexts
    .filter(({ text }) => text !== '')
    .map((page) => ({ ...page, text: unwrapLines(page.text) }));
  return (
    <>
      {pagesWithText.length > 1 && (
        <Button
          variant="outlined"
          size="compact"
          icon="copy-outline"
          label={t('text.copyAll')}
          onPress={() => copyAction.run(joinPageTexts(pagesWithText))}
        />
      )}
      {pagesWithText.map(({ pageId, pageIndex, text }) => (
        <Card key={pageId} style={styles.card}>
          <View style={styles.cardHeader}>
            <Text role="heading" variant="label" color="secondary">
              {t('text.page', { pageNumber: pageIndex + 1 })}
            </Text>
            <TextButton
              color="brand"
              label={t('text.copy')}
              accessibilityLabel={t('text.copyPage', { pageNumber: pageIndex + 1 })}
              onPress={() => copyAction.run(text)}
            />
          </View>
          <SelectableText text={text} />
        </Card>
      ))}
    </>
  );
}

/** Document view's Text tab. */
export function DocumentText({ document }: { readonly document: Document }): ReactNode {
  const query = useVaultQuery(['pageTexts', document.id], ({ database }) =>
    listPageTexts(database, { documentId: document.id }),
  );
  return (
    <QueryBoundary query={query}>
      {(pageTexts) => (
        <View style={styles.container}>
          <OcrStatus documentId={document.id} pageTexts={pageTexts} />
          <PageTextCards pageTexts={pageTexts} />
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { paddingTop: spacing.xs, gap: 0 },
  cardHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
