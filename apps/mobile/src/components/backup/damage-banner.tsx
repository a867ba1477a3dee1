import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';

/** Says how many documents have a corrupt blob that a backup omitted, if any do. */
export function DamageBanner({ documentCount }: { readonly documentCount: number }): ReactNode {
  const { t } = useTranslation('backup');
  if (documentCount === 0) return null;
  return <Banner icon="warning-outline" message={t('damaged', { count: documentCount })} />;
}
