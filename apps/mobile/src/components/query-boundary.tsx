import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingIndicator } from '../ui/loading-indicator';
import { StateCard } from '../ui/state-card';

interface QueryBoundaryProps<Data> {
  readonly query: {
    readonly data: Data | undefined;
    readonly isError: boolean;
    readonly refetch: () => Promise<unknown>;
  };
  readonly children: (data: Data) => ReactNode;
}

/** Renders a query's error, then its loading state, then its data, so a failed read never looks empty. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <StateCard
        icon="alert-circle-outline"
        tone="danger"
        title={t('errors.readTitle')}
        message={t('errors.readMessage')}
        action={{ label: t('retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.data === undefined) return <LoadingIndicator />;
  return children(query.data);
}
