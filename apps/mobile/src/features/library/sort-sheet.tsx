import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveSortOrder, SORT_ORDERS, type SortOrder } from '../../core/library/sort-order';
import { useAsyncAction } from '../../state/use-async-action';
import { useVault } from '../../state/vault-context';
import { OptionSheet } from '../../ui/option-sheet';

interface SortSheetProps {
  readonly isOpen: boolean;
  readonly sortOrder: SortOrder;
  readonly onClose: () => void;
}

export function SortSheet({ isOpen, sortOrder, onClose }: SortSheetProps): ReactNode {
  const { t } = useTranslation('library');
  const vault = useVault();
  const saveAction = useAsyncAction((selectedOrder: SortOrder) =>
    saveSortOrder(vault, selectedOrder),
  );
  return (
    <OptionSheet
      isOpen={isOpen}
      title={t('sort.title')}
      options={SORT_ORDERS.map((value) => ({
        value,
        label: t(`sort.labels.${value}`),
        description: t(`sort.descriptions.${value}`),
      }))}
      value={sortOrder}
      onSelect={saveAction.run}
      onClose={onClose}
    />
  );
}
