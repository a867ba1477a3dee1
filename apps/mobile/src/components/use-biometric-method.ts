import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../state/platform-context';
import type { IconName } from '../ui/icon';

export interface BiometricMethod {
  /** The name as a row's title: "Fingerprint". */
  readonly title: string;
  /** The name inside a sentence: "fingerprint". */
  readonly name: string;
  readonly icon: IconName;
}

/** Returns the enrolled biometric method as the device names it, or `null` while none is known. */
export function useBiometricMethod(): BiometricMethod | null {
  const { t } = useTranslation('lock');
  const { biometrics, appLifecycle } = usePlatform();
  const { data: kind = null, refetch } = useQuery({
    queryKey: ['biometricKind'],
    queryFn: () => biometrics.getEnrolledKind(),
  });

  useEffect(
    () =>
      appLifecycle.subscribeToState((state) => {
        if (state === 'active') void refetch();
      }),
    [appLifecycle, refetch],
  );

  if (kind === null) return null;
  return {
    title: t(`biometrics.titles.${kind}`),
    name: t(`biometrics.names.${kind}`),
    icon: kind === 'faceId' || kind === 'face' ? 'face-scan' : 'finger-print-outline',
  };
}
