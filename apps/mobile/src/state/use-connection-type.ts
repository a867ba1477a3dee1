import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ConnectionType } from '../core/ports/network';
import { usePlatform } from './platform-context';

/** Returns `undefined` until the first read. */
export function useConnectionType(): ConnectionType | undefined {
  const { network } = usePlatform();
  const { data, refetch } = useQuery({
    queryKey: ['connectionType'],
    queryFn: () => network.getConnectionType(),
  });
  useEffect(() => network.subscribeToConnectionType(() => void refetch()), [network, refetch]);
  return data;
}
