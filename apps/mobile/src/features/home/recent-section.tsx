import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentRow } from '../../components/document-row';
import type { DocumentSummary } from '../../core/documents/document';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/section';

export function RecentSection({
  documents,
}: {
  readonly documents: readonly DocumentSummary[];
}): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeader title={t('home.recent')} />
      <ListCard dividerInset="thumbnail">
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            dateField="createdAt"
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
          />
        ))}
      </ListCard>
    </View>
  );
}
