import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionStatus } from '../core/ports/permission';
import { usePlatform } from './platform-context';

export interface PermissionState {
  /** `undefined` until the first read. */
  readonly status: PermissionStatus | undefined;
  /** Shows the system prompt, or opens the system settings if the OS will not prompt again. */
  readonly requestAccess: () => Promise<void>;
}

/** Tracks a permission, including changes made in the system settings. */
export function usePermission(portName: 'camera' | 'notificationScheduler'): PermissionState {
  const platform = usePlatform();
  const { appLifecycle } = platform;
  const { permission } = platform[portName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', portName];
  const { data: status, refetch } = useQuery({ queryKey, queryFn: () => permission.getStatus() });

  useEffect(
    () =>
      appLifecycle.subscribeToState((state) => {
        if (state === 'active') void refetch();
      }),
    [appLifecycle, refetch],
  );

  return {
    status,
    async requestAccess() {
      if ((await permission.getStatus()) === 'blocked') await appLifecycle.openSystemSettings();
      else queryClient.setQueryData(queryKey, await permission.requestAccess());
    },
  };
}
