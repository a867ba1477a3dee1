import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findUnfinishedDraft, type DraftContent } from '../core/scanning/drafts';
import { formatPastInstant } from '../locales/format-date';
import { joinLabels } from '../locales/join-labels';
import { usePlatform } from '../state/platform-context';
import { useVaultQuery } from '../state/use-vault-query';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { spacing } from '../ui/theme';
import { DiscardDraftSheet } from './discard-draft-sheet';
import { DocumentThumbnail } from './document-thumbnail';

function DraftCard({ draft }: { readonly draft: DraftContent }): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const { clock } = usePlatform();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isNewScan = draft.documentId === null;
  const scanSummary = joinLabels([
    t('common:pageCount', { count: draft.pages.length }),
    formatPastInstant(draft.createdAt, clock),
  ]);

  return (
    <Card>
      <View style={styles.summary}>
        <DocumentThumbnail hash={draft.pages[0]?.blobs.thumbnail.hash ?? null} />
        <View style={styles.texts}>
          <Text variant="button">{t(isNewScan ? 'banner.scanTitle' : 'banner.editTitle')}</Text>
          <Text variant="secondary" color="secondary" numberOfLines={2}>
            {isNewScan ? scanSummary : draft.title}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          variant="destructiveOutlined"
          size="compact"
          label={t('banner.discard')}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button
          variant="outlined"
          size="compact"
          label={t('common:continue')}
          onPress={() => navigation.navigate('PageEditor', { draftId: draft.id })}
          style={styles.button}
        />
      </View>
      <DiscardDraftSheet
        draft={draft}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

/** Offers to continue or discard the newest unfinished scan. */
export function DraftBanner(): ReactNode {
  const { data: draft } = useVaultQuery(['unfinishedDraft'], ({ database }) =>
    findUnfinishedDraft(database),
  );
  return draft ? <DraftCard key={draft.id} draft={draft} /> : null;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
