import { useTranslation } from 'react-i18next';

import { AUTO_LOCK_DELAYS_SECONDS, type AutoLockDelaySeconds } from '../core/access/access-record';

export function useAutoLockOptions(): { value: AutoLockDelaySeconds; label: string }[] {
  const { t } = useTranslation('lock');
  return AUTO_LOCK_DELAYS_SECONDS.map((value) => ({
    value,
    label: t('autoLock.option', { count: value / 60 }),
  }));
}
