import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { TransferOptions, TransferProgress } from '../core/backup/transfer';

interface Transfer<Result> {
  /** `refetch` repeats a failed transfer. */
  readonly query: UseQueryResult<Result>;
  readonly progress: TransferProgress | null;
}

/** Runs `runTransfer` once when the component mounts, and aborts it when the component unmounts. */
export function useTransfer<Result>(
  runTransfer: (options: TransferOptions) => Promise<Result>,
): Transfer<Result> {
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const query = useQuery({
    queryKey: ['transfer', useId()],
    queryFn: ({ signal }) => runTransfer({ signal, onProgress: setProgress }),
  });
  return { query, progress };
}
