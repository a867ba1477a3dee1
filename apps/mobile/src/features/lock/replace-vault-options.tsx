import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { eraseVault } from '../../state/lock-store';
import { usePlatform } from '../../state/platform-context';
import { showSnackbar } from '../../state/snackbar-store';
import { useAsyncAction } from '../../state/use-async-action';
import { ListCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { LabeledGroup } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { spacing } from '../../ui/theme';
import { TypedConfirmation } from './typed-confirmation';

type Replacement = 'restore' | 'erase';

/** The two ways to replace a vault without its PIN. Each needs the device owner and a typed word. */
export function ReplaceVaultOptions(): ReactNode {
  const { t } = useTranslation('lock');
  const platform = usePlatform();
  const navigation = useNavigation();
  const [replacement, setReplacement] = useState<Replacement>('restore');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  const authenticateAction = useAsyncAction(async (selectedReplacement: Replacement) => {
    const result = await platform.biometrics.authenticateDeviceOwner(t('replace.ownerPrompt'));
    if (result === 'rejected') {
      showSnackbar({ message: t('replace.ownerRejected') });
      return;
    }
    setReplacement(selectedReplacement);
    setIsSheetOpen(true);
  });
  const eraseAction = useAsyncAction(
    () => eraseVault(platform),
    () => showSnackbar({ message: t('erase.failed') }),
  );

  function replaceVault(): void {
    closeSheet();
    if (replacement === 'restore') navigation.navigate('Restore');
    else eraseAction.run();
  }

  return (
    <LabeledGroup footnote={t('replace.footnote')}>
      <ListCard dividerInset="icon">
        <ListRow
          leading={<IconTile icon="refresh-outline" />}
          title={t('restore.title')}
          titleVariant="button"
          subtitle={t('restore.summary')}
          hasChevron
          style={styles.option}
          onPress={() => authenticateAction.run('restore')}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" fill="slateFill" />}
          title={t('erase.title')}
          titleVariant="button"
          titleColor="danger"
          subtitle={t('erase.summary')}
          hasChevron
          style={styles.option}
          onPress={() => authenticateAction.run('erase')}
        />
      </ListCard>
      <Sheet
        variant="prompt"
        isOpen={isSheetOpen}
        title={t(`${replacement}.confirmTitle`)}
        onClose={closeSheet}
      >
        <TypedConfirmation
          message={t(`${replacement}.confirmMessage`)}
          expectedWord={t(`${replacement}.confirmWord`)}
          confirmLabel={t(`${replacement}.confirm`)}
          onConfirm={replaceVault}
          onCancel={closeSheet}
        />
      </Sheet>
    </LabeledGroup>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: spacing.md } });
