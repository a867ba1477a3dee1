import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { DiscardChangesGuard } from '../../components/discard-changes-guard';
import { NotificationPermissionBanner } from '../../components/notification-permission-banner';
import { hasDetailsChanges, type DetailsInput } from '../../core/details/details-form';
import type { DetailsSource } from '../../core/details/details-source';
import type { PageOwner } from '../../core/documents/page';
import type { FormDraft } from '../../state/use-form-draft';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { BackButton, NavigationBar } from '../../ui/navigation-bar';
import { Screen, ScrollContent } from '../../ui/screen';
import { fontFamilies } from '../../ui/theme';
import { DateField } from './date-field';
import { DetailsTextField } from './details-text-field';
import { FolderField } from './folder-field';
import { PagePreview } from './page-preview';
import { ReminderField } from './reminder-field';
import { SuggestionsBanner } from './suggestions-banner';
import { TagsField } from './tags-field';
import { TypeField } from './type-field';
import { useDetailsForm } from './use-details-form';
import { useSaveDetails } from './use-save-details';

/** Android keyboards can learn what is typed even without autocorrection, except in a password field. */
const NON_LEARNING_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'default';

interface DetailsEditorProps {
  readonly owner: PageOwner;
  readonly source: DetailsSource;
  readonly formDraft: FormDraft<DetailsInput>;
}

export function DetailsEditor({ owner, source, formDraft }: DetailsEditorProps): ReactNode {
  const { t } = useTranslation(['details', 'common']);
  const navigation = useNavigation();
  const form = useDetailsForm(owner, source, formDraft);
  const saveAction = useSaveDetails(owner, form, formDraft.deleteDraft);
  // A draft keeps its input for the return from the page editor, so going back discards nothing.
  const hasUnsavedEdits = 'documentId' in owner && hasDetailsChanges(source.details, form.values);

  return (
    <Screen
      header={
        <NavigationBar
          title={t('title')}
          leading={<BackButton onPress={() => navigation.goBack()} />}
          trailing={
            <Button
              size="compact"
              label={t('common:save')}
              isBusy={saveAction.isPending}
              onPress={saveAction.run}
            />
          }
        />
      }
    >
      <ScrollContent>
        <PagePreview pages={source.pages} />
        <SuggestionsBanner form={form} />
        <ListCard>
          <DetailsTextField
            form={form}
            field="title"
            selectTextOnFocus={form.hasGeneratedTitle}
            returnKeyType="done"
            style={styles.title}
          />
        </ListCard>
        <ListCard>
          <FolderField form={form} />
          <TypeField form={form} />
          <TagsField form={form} knownTags={source.knownTags} />
        </ListCard>
        <ListCard>
          <DetailsTextField
            form={form}
            field="docNumber"
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
            keyboardType={NON_LEARNING_KEYBOARD_TYPE}
            returnKeyType="done"
          />
          <DateField form={form} field="issueDate" />
          <DateField form={form} field="expiryDate" />
          {form.canAddReminder && <ReminderField form={form} />}
        </ListCard>
        {form.canAddReminder && form.values.isReminderRequested && <NotificationPermissionBanner />}
        <ListCard>
          <DetailsTextField form={form} field="notes" multiline scrollEnabled={false} />
        </ListCard>
      </ScrollContent>
      <DiscardChangesGuard
        hasChanges={hasUnsavedEdits && !saveAction.isPending}
        onDiscard={formDraft.deleteDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { fontFamily: fontFamilies.semibold } });
