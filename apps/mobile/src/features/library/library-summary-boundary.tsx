import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/query-boundary';
import { RouteBackButton } from '../../components/route-back-button';
import { readLibrarySummary, type LibrarySummary } from '../../core/library/library-summary';
import { useVaultQuery } from '../../state/use-vault-query';
import { NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { ScreenTitle } from '../../ui/screen-title';

interface LibrarySummaryBoundaryProps {
  /** `true` on the Library tab. */
  readonly isTopLevel?: boolean;
  /** Renders a whole screen. */
  readonly children: (summary: LibrarySummary) => ReactNode;
}

/** Renders a loading or error screen until the library's summary is available. */
export function LibrarySummaryBoundary({
  isTopLevel = false,
  children,
}: LibrarySummaryBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const query = useVaultQuery(['librarySummary'], ({ database }) => readLibrarySummary(database));
  if (query.isSuccess) return children(query.data);
  return (
    <Screen header={!isTopLevel && <NavigationBar leading={<RouteBackButton />} />}>
      <ScrollContent hasFloatingBar={isTopLevel}>
        {isTopLevel && <ScreenTitle isTopLevel title={t('tabs.Library')} />}
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
