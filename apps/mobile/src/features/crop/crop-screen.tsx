import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/query-boundary';
import { cornersSchema } from '../../core/documents/page';
import type { Quadrilateral } from '../../core/geometry/shapes';
import type { ScreenProps } from '../../state/routes/routes';
import { useFormDraft } from '../../state/use-form-draft';
import { CloseButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { StateCard } from '../../ui/state-card';
import { CropEditor } from './crop-editor';
import { useCropSource } from './use-crop-source';

export function CropScreen({ navigation, route }: ScreenProps<'Crop'>): ReactNode {
  const { t } = useTranslation('capture');
  const { pageId } = route.params;
  const sourceQuery = useCropSource(pageId);
  const form = useFormDraft<Quadrilateral>(`crop:${pageId}`, cornersSchema);

  if (sourceQuery.data && !form.query.isPending)
    return <CropEditor source={sourceQuery.data} form={form} />;
  return (
    <Screen
      header={<NavigationBar leading={<CloseButton onPress={() => navigation.goBack()} />} />}
    >
      <ScrollContent>
        <QueryBoundary query={sourceQuery}>
          {(source) =>
            source === null && <StateCard icon="document-outline" title={t('crop.missingPage')} />
          }
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}
