import type { ReactNode } from 'react';

export function BackupStatusLine(_props: { readonly documentCount: number }): ReactNode {
  return null;
}
