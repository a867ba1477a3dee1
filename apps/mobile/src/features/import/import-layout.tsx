import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isStorageLow } from '../../core/scanning/storage-level';
import { useVaultQuery } from '../../state/use-vault-query';
import { Banner } from '../../ui/banner';
import { CloseButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { useBackHandler } from '../../ui/use-back-handler';

export interface ImportStepProps {
  /** Called for the close button and Android's back button. */
  readonly onClose: () => void;
}

interface ImportLayoutProps extends ImportStepProps {
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function ImportLayout({ onClose, footer, children }: ImportLayoutProps): ReactNode {
  const { t } = useTranslation('scan');
  const storageQuery = useVaultQuery(['isStorageLow'], ({ ports }) =>
    isStorageLow(ports.fileStore),
  );
  useBackHandler(true, onClose);
  return (
    <Screen
      header={
        <NavigationBar title={t('import.title')} leading={<CloseButton onPress={onClose} />} />
      }
      footer={footer}
    >
      <ScrollContent>
        {storageQuery.data === true && (
          <Banner icon="warning-outline" message={t('import.lowStorage')} />
        )}
        {children}
      </ScrollContent>
    </Screen>
  );
}
