import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';

const MAX_INPUT_LENGTH = 255;

interface FileNameFieldProps {
  /** The sanitized name with its extension. */
  readonly fileName: string;
  readonly onChangeText: (text: string) => void;
}

/** Shows the typed text while it is edited, and otherwise the name that the file will have. */
export function FileNameField({ fileName, onChangeText }: FileNameFieldProps): ReactNode {
  const { t } = useTranslation('export');
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextField
      label={t('fileName.label')}
      value={typedText ?? fileName}
      maxLength={MAX_INPUT_LENGTH}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText(text);
      }}
      onBlur={() => setTypedText(null)}
    >
      {typedText !== null && (
        <Text variant="secondary" color="secondary">
          {t('fileName.result', { fileName })}
        </Text>
      )}
    </TextField>
  );
}
