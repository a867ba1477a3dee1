import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FolderNameSheet } from '../../components/folder-name-sheet';
import { createFolder } from '../../core/library/folders';
import { useVault } from '../../state/vault-context';
import { createStylesHook } from '../../ui/create-styles-hook';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { radii, sizes } from '../../ui/theme';

export function NewFolderButton({ parentId }: { readonly parentId: string | null }): ReactNode {
  const { t } = useTranslation('library');
  const vault = useVault();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <View>
        <IconButton
          icon="folder-outline"
          label={t('folders.create')}
          onPress={() => setIsSheetOpen(true)}
        />
        <View style={styles.plusSign}>
          <Icon name="add-circle" size={14} />
        </View>
      </View>
      <FolderNameSheet
        isOpen={isSheetOpen}
        onSubmit={(name) => createFolder(vault, name, parentId)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Ionicons has no glyph of a folder with a plus sign.
  plusSign: {
    position: 'absolute',
    top: sizes.touchTarget / 2,
    left: sizes.touchTarget / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
