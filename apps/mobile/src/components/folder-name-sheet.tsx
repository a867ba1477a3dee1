import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvalidFolderNameError, MAX_FOLDER_NAME_LENGTH } from '../core/library/folders';
import { useAsyncAction } from '../state/use-async-action';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { TextField } from '../ui/text-field';

interface FolderNameFormProps {
  /** The name of the folder to rename. Without it, the form names a new folder. */
  readonly currentName?: string;
  /** A rejection is shown beside the field, and the sheet stays open. */
  readonly onSubmit: (name: string) => Promise<unknown>;
  /** Also called after `onSubmit` resolves. */
  readonly onClose: () => void;
}

function FolderNameForm({ currentName, onSubmit, onClose }: FolderNameFormProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const [name, setName] = useState(currentName ?? '');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submitAction = useAsyncAction(
    async () => {
      await onSubmit(name);
      onClose();
    },
    (error) =>
      setErrorMessage(
        error instanceof InvalidFolderNameError
          ? t(`folders.nameErrors.${error.code}`, { maxLength: MAX_FOLDER_NAME_LENGTH })
          : t('common:errors.action'),
      ),
  );

  return (
    <>
      <ListCard>
        <TextField
          autoFocus
          label={t('folders.name')}
          placeholder={t('folders.namePlaceholder')}
          value={name}
          error={errorMessage}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(text) => {
            setName(text);
            setErrorMessage(null);
          }}
          onSubmitEditing={() => submitAction.run()}
        />
      </ListCard>
      <Button
        label={currentName === undefined ? t('folders.confirmCreate') : t('common:save')}
        isBusy={submitAction.isPending}
        onPress={submitAction.run}
      />
    </>
  );
}

export function FolderNameSheet({
  isOpen,
  ...formProps
}: FolderNameFormProps & { readonly isOpen: boolean }): ReactNode {
  const { t } = useTranslation('library');
  const title = t(formProps.currentName === undefined ? 'folders.create' : 'folders.rename');
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <FolderNameForm {...formProps} />
    </Sheet>
  );
}
