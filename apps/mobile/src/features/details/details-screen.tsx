import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/query-boundary';
import { detailsInputSchema } from '../../core/details/details-form';
import { findDetailsSource } from '../../core/details/details-source';
import type { ScreenProps } from '../../state/routes/routes';
import { useFormDraft } from '../../state/use-form-draft';
import { useVault } from '../../state/vault-context';
import { BackButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { StateCard } from '../../ui/state-card';
import { DetailsEditor } from './details-editor';

export function DetailsScreen({ navigation, route }: ScreenProps<'Details'>): ReactNode {
  const { t } = useTranslation('details');
  const { database } = useVault();
  const owner = route.params;
  const ownerId = 'draftId' in owner ? owner.draftId : owner.documentId;
  const formDraft = useFormDraft(`details:${ownerId}`, detailsInputSchema);
  // Read once: saving deletes the draft while this screen is still visible.
  const sourceQuery = useQuery({
    queryKey: ['detailsSource', ownerId],
    queryFn: () => findDetailsSource(database, owner),
  });

  if (sourceQuery.data && formDraft.query.isSuccess) {
    return <DetailsEditor owner={owner} source={sourceQuery.data} formDraft={formDraft} />;
  }
  return (
    <Screen
      header={
        <NavigationBar
          title={t('title')}
          leading={<BackButton onPress={() => navigation.goBack()} />}
        />
      }
    >
      <ScrollContent>
        <QueryBoundary<unknown> query={sourceQuery.isSuccess ? formDraft.query : sourceQuery}>
          {() => (
            <StateCard
              icon="document-outline"
              title={t('errors.missingTitle')}
              message={t('errors.missingMessage')}
              action={{
                label: t('errors.goHome'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
              }}
            />
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
