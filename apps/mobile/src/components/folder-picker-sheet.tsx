import type { ReactNode } from 'react';

export function FolderPickerSheet(_props: {
  readonly isOpen: boolean;
  readonly title: string;
  readonly selectedFolderId: string | null | undefined;
  readonly onSelect: (folderId: string | null) => void;
  readonly onClose: () => void;
}): ReactNode {
  return null;
}
