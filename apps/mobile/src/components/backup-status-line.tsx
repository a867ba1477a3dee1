import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readBackupSummary, type BackupSummary } from '../core/backup/backup-summary';
import { joinLabels } from '../locales/join-labels';
import { useSyncState } from '../state/use-cloud-backup';
import { usePastInstant } from '../state/use-past-instant';
import { useVaultQuery } from '../state/use-vault-query';
import { Text } from '../ui/text';
import { radii, typography, useColors, type Tone } from '../ui/theme';

const DOT_TONES: Record<BackupSummary['status'], Tone | null> = {
  none: null,
  backedUp: 'success',
  fileSaved: 'success',
  outdated: 'warning',
  damaged: 'warning',
  conflict: 'danger',
  corrupt: 'danger',
};

/** Home's subtitle: the document count and the state of the most complete backup. */
export function BackupStatusLine({ documentCount }: { readonly documentCount: number }): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const colors = useColors();
  const { session, isBackingUp } = useSyncState();
  const { data: summary } = useVaultQuery(
    ['backupSummary', session?.accountId],
    readBackupSummary,
    {
      keepsPreviousData: true,
    },
  );
  const time = usePastInstant(summary && 'createdAt' in summary ? summary.createdAt : null);

  function formatSummary(backup: BackupSummary): string {
    if (backup.status !== 'outdated') return t(`summary.${backup.status}`, { time });
    return joinLabels([
      t('summary.lastBackup', { time }),
      t('summary.changesSince', { count: backup.changeCount }),
    ]);
  }

  const tone = isBackingUp ? 'brand' : DOT_TONES[summary?.status ?? 'none'];
  return (
    <View style={styles.line}>
      {tone !== null && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      <Text variant="secondary" color="secondary" style={styles.text}>
        {joinLabels([
          documentCount > 0 ? t('common:documentCount', { count: documentCount }) : null,
          isBackingUp ? t('summary.backingUp') : summary && formatSummary(summary),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: typography.secondary.lineHeight,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
