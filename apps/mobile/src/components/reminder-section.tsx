import type { ReactNode } from 'react';

import type { Document } from '../core/documents/document';

export function ReminderSection(_props: { readonly document: Document }): ReactNode {
  return null;
}
