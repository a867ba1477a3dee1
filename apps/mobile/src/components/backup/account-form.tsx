import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import type { AccountSession } from '../../core/backup/cloud/account-session';
import {
  authenticateAccount,
  findAuthenticationProblems,
  MIN_PASSWORD_LENGTH,
  type AuthenticationInput,
} from '../../core/backup/cloud/authenticate';
import { usePlatform } from '../../state/platform-context';
import { useAsyncAction } from '../../state/use-async-action';
import { useConnectionType } from '../../state/use-connection-type';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { LabeledGroup } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextField } from '../../ui/text-field';
import { BackupLayout, type BackupHeading } from './backup-layout';
import { ErrorBanner } from './error-banner';
import { SecretField } from './secret-field';

const MODES = ['login', 'register'] as const;

interface AccountFormProps {
  readonly heading: BackupHeading;
  readonly canRegister: boolean;
  /** Prefills the form, so that a self-hosted account is not sent to the default server. */
  readonly previousAccount: Pick<AccountSession, 'serverUrl' | 'email'> | null;
  /** The error that ended the previous session, or `null`. */
  readonly initialError: unknown;
  readonly onAuthenticated: (session: AccountSession) => Promise<void> | void;
}

/** A screen that signs in to an account, or creates one. */
export function AccountForm({
  heading,
  canRegister,
  previousAccount,
  initialError,
  onAuthenticated,
}: AccountFormProps): ReactNode {
  const { t } = useTranslation('backup', { keyPrefix: 'account' });
  const platform = usePlatform();
  const { defaultServerUrl, isHttpAllowed } = platform.backupService;
  const isOffline = useConnectionType() === 'offline';
  const passwordRef = useRef<TextInput>(null);
  const repeatedPasswordRef = useRef<TextInput>(null);
  const [error, setError] = useState(initialError);
  const [isValidated, setIsValidated] = useState(false);
  const [input, setInput] = useState<AuthenticationInput>({
    mode: 'login',
    serverUrl: previousAccount?.serverUrl ?? defaultServerUrl ?? '',
    email: previousAccount?.email ?? '',
    password: '',
    repeatedPassword: '',
  });
  const authenticateAction = useAsyncAction(async () => {
    await onAuthenticated(await authenticateAccount(platform, input));
  }, setError);

  const isRegistering = input.mode === 'register';
  const allProblems = findAuthenticationProblems(input, isHttpAllowed);
  const problems = isValidated ? allProblems : {};
  const passwordLimit = { count: MIN_PASSWORD_LENGTH };

  function updateInput(changes: Partial<AuthenticationInput>): void {
    setInput((currentInput) => ({ ...currentInput, ...changes }));
  }

  function changeMode(mode: AuthenticationInput['mode']): void {
    updateInput({ mode });
    setIsValidated(false);
    setError(null);
  }

  function submitForm(): void {
    setIsValidated(true);
    setError(null);
    if (Object.keys(allProblems).length > 0) return;
    Keyboard.dismiss();
    authenticateAction.run();
  }

  return (
    <BackupLayout
      heading={heading}
      footer={
        <Button
          label={t(input.mode)}
          isDisabled={isOffline}
          isBusy={authenticateAction.isPending}
          onPress={submitForm}
        />
      }
    >
      {isOffline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
      <ErrorBanner error={error} />
      {canRegister && (
        <SegmentedControl
          label={t('modes')}
          options={MODES.map((mode) => ({ value: mode, label: t(mode) }))}
          value={input.mode}
          onChange={changeMode}
        />
      )}
      <LabeledGroup
        footnote={isRegistering ? t('passwordFootnote', passwordLimit) : t('loginFootnote')}
      >
        <ListCard>
          <TextField
            label={t('email')}
            value={input.email}
            error={problems.email && t(`problems.email.${problems.email}`)}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            enterKeyHint="next"
            onChangeText={(email) => updateInput({ email })}
            onSubmitEditing={() => passwordRef.current?.focus()}
          />
          <SecretField
            ref={passwordRef}
            label={t('password')}
            value={input.password}
            error={problems.password && t(`problems.password.${problems.password}`, passwordLimit)}
            autoComplete={isRegistering ? 'new-password' : 'current-password'}
            enterKeyHint={isRegistering ? 'next' : 'done'}
            onChangeText={(password) => updateInput({ password })}
            onSubmitEditing={
              isRegistering ? () => repeatedPasswordRef.current?.focus() : submitForm
            }
          />
          {isRegistering && (
            <SecretField
              ref={repeatedPasswordRef}
              label={t('repeatedPassword')}
              value={input.repeatedPassword}
              error={problems.repeatedPassword && t('problems.repeatedPassword.mismatch')}
              autoComplete="new-password"
              enterKeyHint="done"
              onChangeText={(repeatedPassword) => updateInput({ repeatedPassword })}
              onSubmitEditing={submitForm}
            />
          )}
        </ListCard>
      </LabeledGroup>
      <LabeledGroup
        footnote={t(defaultServerUrl === null ? 'customServerFootnote' : 'serverFootnote')}
      >
        <ListCard>
          <TextField
            label={t('serverUrl')}
            value={input.serverUrl}
            error={problems.serverUrl && t(`problems.serverUrl.${problems.serverUrl}`)}
            placeholder={t('serverUrlExample')}
            inputMode="url"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={(serverUrl) => updateInput({ serverUrl })}
            onSubmitEditing={submitForm}
          />
        </ListCard>
      </LabeledGroup>
    </BackupLayout>
  );
}
