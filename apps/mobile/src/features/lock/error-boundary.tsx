import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { lockVault } from '../../state/lock-store';
import { StateCard } from '../../ui/state-card';
import { StatusLayout } from './status-layout';

function ErrorScreen({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useTranslation('lock');
  return (
    <StatusLayout>
      <StateCard
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.reopen'), onPress: onRetry }}
      />
    </StatusLayout>
  );
}

/** Locks the vault after a render error. The error is not kept, because it may quote a document. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    lockVault();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
