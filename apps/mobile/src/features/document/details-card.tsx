import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeadlineBadge } from '../../components/deadline-badge';
import type { Document } from '../../core/documents/document';
import { formatFullDate } from '../../locales/format-date';
import { usePlatform } from '../../state/platform-context';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { useToday } from '../../state/use-today';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { sizes, spacing, type ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface FieldRowProps {
  readonly label: string;
  readonly value: string;
  readonly valueColor?: ColorName;
  readonly isSelectable?: boolean;
  readonly trailing?: ReactNode;
}

function FieldRow({ label, value, valueColor, isSelectable, trailing }: FieldRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="secondary" color="secondary">
          {label}
        </Text>
        <Text color={valueColor} selectable={isSelectable}>
          {value}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

function NumberRow({ label, value }: Pick<FieldRowProps, 'label' | 'value'>): ReactNode {
  const { t } = useTranslation('document');
  const { clipboard, haptics } = usePlatform();
  const copyAction = useAsyncAction(async () => {
    await clipboard.copyText(value);
    haptics.playFeedback('success');
    showSnackbar({ message: t('numberCopied') });
  });
  return (
    <Touchable
      aria-label={t('copyNumber', { label, number: value })}
      onPress={() => copyAction.run()}
    >
      <FieldRow label={label} value={value} trailing={<Icon name="copy-outline" />} />
    </Touchable>
  );
}

function ExpiryRow({ date }: { readonly date: string }): ReactNode {
  const { t } = useTranslation('document');
  const isExpired = date < useToday();
  const value = formatFullDate(date);
  if (isExpired) return <FieldRow label={t('expired')} value={value} valueColor="danger" />;
  return <FieldRow label={t('expires')} value={value} trailing={<DeadlineBadge date={date} />} />;
}

/** The fields that have a value, or a link to Details if none has. */
export function DetailsCard({ document }: { readonly document: Document }): ReactNode {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { docType, docNumber, expiryDate, issueDate, deletedAt } = document;
  const notes = document.notes.trim();
  const hasFields = [docNumber, expiryDate, issueDate, notes].some(Boolean);
  return (
    <ListCard>
      {docNumber !== null && <NumberRow label={t(`numberLabels.${docType}`)} value={docNumber} />}
      {expiryDate !== null && <ExpiryRow date={expiryDate} />}
      {issueDate !== null && <FieldRow label={t('issued')} value={formatFullDate(issueDate)} />}
      {notes !== '' && <FieldRow isSelectable label={t('notes')} value={notes} />}
      {!hasFields && deletedAt !== null && (
        <ListRow title={t('noDetails')} titleColor="secondary" />
      )}
      {!hasFields && deletedAt === null && (
        <ListRow
          hasChevron
          title={t('addDetails')}
          leading={<IconTile icon="create-outline" fill="neutralFill" />}
          onPress={() => navigation.navigate('Details', { documentId: document.id })}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
