import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/icon-button';
import { TextField } from '../../ui/text-field';

/** A masked field for a password or passphrase, with a button that reveals it. */
export function SecretField(props: ComponentProps<typeof TextField>): ReactNode {
  const { t } = useTranslation('backup');
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      secureTextEntry={!isRevealed}
      {...props}
      trailing={
        <IconButton
          variant="plain"
          color="secondary"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'secret.hide' : 'secret.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
