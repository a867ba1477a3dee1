import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getUnlockedVault } from '../../core/access/lock-state';
import type { DataLoss } from '../../core/backup/snapshot-comparison';
import { useLockStore } from '../../state/lock-store';
import { ListCard } from '../../ui/card';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { spacing } from '../../ui/theme';

interface DataLossSheetProps {
  readonly isOpen: boolean;
  /** The copy that is about to be replaced. */
  readonly side: 'local' | 'remote';
  readonly loss: DataLoss;
  /** The documents from which the replacement omits a blob. */
  readonly damagedDocumentCount?: number;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

/** Says how much a replacement drops, and offers to save a backup file of an unlocked vault first. */
export function DataLossSheet({
  isOpen,
  side,
  loss,
  damagedDocumentCount = 0,
  onConfirm,
  onClose,
}: DataLossSheetProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'loss' });
  const navigation = useNavigation();
  const isUnlocked = useLockStore(getUnlockedVault) !== null;
  const sentences = [
    loss.documentCount > 0 && t(`${side}.documents`, { count: loss.documentCount }),
    loss.editCount > 0 && t(`${side}.edits`, { count: loss.editCount }),
    damagedDocumentCount > 0 && t('damaged', { count: damagedDocumentCount }),
    t('irreversible'),
  ];
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      title={t(`${side}.title`)}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t(`${side}.confirm`)}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {isUnlocked && (
        <ListCard style={styles.card}>
          <ListRow
            leading={<IconTile icon="download-outline" />}
            title={t('saveFileFirst')}
            subtitle={t(`${side}.saveFileFirstSummary`)}
            hasChevron
            onPress={() => {
              onClose();
              navigation.navigate('SaveBackupFile');
            }}
          />
        </ListCard>
      )}
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: spacing.xs } });
