import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../ui/card';
import { ConfirmationSheet } from '../../ui/confirmation-sheet';
import { ListRow } from '../../ui/list-row';
import type { ExportJob } from './use-export-job';

const MAX_LISTED_PAGE_COUNT = 20;

/** Asks before sharing a file that lacks damaged pages or was completed in the background. */
export function ExportConfirmationSheet({ job }: { readonly job: ExportJob }): ReactNode {
  const { t } = useTranslation('export');
  if (job.state.status !== 'awaitingConfirmation') return null;

  const { damagedPages } = job.state.preparedExport;
  const count = damagedPages.length;
  const reason = count > 0 ? 'damaged' : 'ready';
  return (
    <ConfirmationSheet
      isOpen
      title={t(`${reason}.title`, { count })}
      message={t(`${reason}.message`, { count })}
      confirmLabel={t(`${reason}.confirm`)}
      confirmVariant="filled"
      onConfirm={job.confirmSharing}
      onClose={job.cancelExport}
    >
      {count > 0 && (
        <ListCard>
          {damagedPages
            .slice(0, MAX_LISTED_PAGE_COUNT)
            .map(({ documentTitle, pageIndex }, index) => (
              <ListRow
                key={index}
                title={documentTitle}
                titleLineCount={1}
                subtitle={t('page', { number: pageIndex + 1 })}
              />
            ))}
          {count > MAX_LISTED_PAGE_COUNT && (
            <ListRow
              title={t('damaged.more', { count: count - MAX_LISTED_PAGE_COUNT })}
              titleColor="secondary"
            />
          )}
        </ListCard>
      )}
    </ConfirmationSheet>
  );
}
