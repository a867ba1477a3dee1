import type { ReactNode } from 'react';

import { formatBackupError } from '../../locales/format-backup-error';
import { Banner } from '../../ui/banner';

/** Renders nothing while `error` is `null`. */
export function ErrorBanner({ error }: { readonly error: unknown }): ReactNode {
  if (error === null) return null;
  return <Banner icon="alert-circle-outline" tone="danger" message={formatBackupError(error)} />;
}
