import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../state/routes/routes';
import { Button } from '../../ui/button';
import { LoadingIndicator } from '../../ui/loading-indicator';
import { StateCard } from '../../ui/state-card';
import { ImportFailures } from './import-failures';
import { ImportLayout } from './import-layout';
import { ImportProgressCard } from './import-progress-card';
import { CombinePrompt, PasswordPrompt, SplitPrompt } from './import-questions';
import { useImport } from './use-import';

export function ImportScreen(props: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const { step, startImport, showResult, stopImport } = useImport(props);

  switch (step.kind) {
    case 'waiting':
      return (
        <ImportLayout onClose={stopImport}>
          <LoadingIndicator />
        </ImportLayout>
      );
    case 'importing':
      return (
        <ImportLayout
          onClose={stopImport}
          footer={<Button variant="outlined" label={t('common:cancel')} onPress={stopImport} />}
        >
          <ImportProgressCard progress={step.progress} />
        </ImportLayout>
      );
    case 'combine':
      return <CombinePrompt {...step.question} onClose={stopImport} />;
    case 'split':
      return <SplitPrompt {...step.question} onClose={stopImport} />;
    case 'password':
      return <PasswordPrompt {...step.question} onClose={stopImport} />;
    case 'interrupted':
      return (
        <ImportLayout onClose={stopImport}>
          <StateCard
            icon="alert-circle-outline"
            tone="danger"
            title={t('import.interrupted.title')}
            message={t('import.interrupted.message')}
            action={{ label: t('common:retry'), onPress: startImport }}
          />
        </ImportLayout>
      );
    case 'failures':
      return (
        <ImportFailures
          job={step.job}
          onChooseAgain={startImport}
          onClose={() => showResult(step.job)}
        />
      );
  }
}
