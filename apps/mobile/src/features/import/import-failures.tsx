import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_COUNT } from '../../core/documents/page';
import { MAX_FILE_MEGABYTES, MAX_IMAGE_MEGAPIXELS } from '../../core/import/import-error';
import type { ImportJob } from '../../core/import/import-job';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { StateCard } from '../../ui/state-card';
import { ImportLayout, type ImportStepProps } from './import-layout';

const LIMITS = {
  maxMegabytes: MAX_FILE_MEGABYTES,
  maxMegapixels: MAX_IMAGE_MEGAPIXELS,
  maxPageCount: MAX_PAGE_COUNT,
};

interface ImportFailuresProps extends ImportStepProps {
  readonly job: ImportJob;
  readonly onChooseAgain: () => void;
}

/** Names each file that was not imported, with the cause. */
export function ImportFailures({ job, onChooseAgain, onClose }: ImportFailuresProps): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const importedCount = job.files.length - job.failures.length;
  const action =
    importedCount > 0
      ? { label: t('common:continue'), onPress: onClose }
      : { label: t('import.result.chooseAgain'), onPress: onChooseAgain };

  return (
    <ImportLayout onClose={onClose} footer={<Button {...action} />}>
      <StateCard
        icon="alert-circle-outline"
        tone={importedCount > 0 ? 'warning' : 'danger'}
        title={t('import.result.title', { count: job.failures.length })}
        message={t('import.result.others', { count: importedCount })}
      />
      <ListCard>
        {job.failures.map(({ fileName, code }, index) => (
          <ListRow key={index} title={fileName} subtitle={t(`import.errors.${code}`, LIMITS)} />
        ))}
      </ListCard>
    </ImportLayout>
  );
}
