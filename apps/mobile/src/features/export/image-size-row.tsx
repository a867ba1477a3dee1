import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportOptionsSchema, type ImageSize } from '../../core/export/export-options';
import {
  estimateByteCount,
  measureCompressionRatio,
  selectSamplePages,
} from '../../core/export/size-estimate';
import { formatByteCount } from '../../locales/format-byte-count';
import { joinLabels } from '../../locales/join-labels';
import { useVault } from '../../state/vault-context';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import type { ExportForm, ExportFormProps } from './use-export-form';

/** Returns "about 1.2 MB". Encoding is slow, so a size is measured only while its label is visible. */
function useEstimateLabel(
  { selectedPages, values }: ExportForm,
  imageSize: ImageSize,
  isSheetOpen: boolean,
): string | null {
  const { t } = useTranslation('export');
  const vault = useVault();
  const samplePages = useMemo(() => selectSamplePages(selectedPages), [selectedPages]);
  const { data: compressionRatio, isError } = useQuery({
    queryKey: ['compressionRatio', imageSize, samplePages],
    queryFn: () => measureCompressionRatio(vault, samplePages, imageSize),
    enabled: isSheetOpen || values.imageSize === imageSize,
    initialData: imageSize === 'original' ? 1 : undefined,
  });
  if (isError || selectedPages.length === 0) return null;
  if (compressionRatio === undefined) return t('size.measuring');
  const byteCount = estimateByteCount(selectedPages, values.format, compressionRatio);
  return t('size.estimate', { size: formatByteCount(byteCount) });
}

export function ImageSizeRow({ form, onChange }: ExportFormProps): ReactNode {
  const { t } = useTranslation('export');
  const [isOpen, setIsOpen] = useState(false);
  const selectedSize = form.values.imageSize;
  const estimateLabels = {
    original: useEstimateLabel(form, 'original', isOpen),
    medium: useEstimateLabel(form, 'medium', isOpen),
    small: useEstimateLabel(form, 'small', isOpen),
  };
  return (
    <>
      <ListRow
        title={t('size.label')}
        value={joinLabels([t(`size.${selectedSize}`), estimateLabels[selectedSize]])}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('size.label')}
        options={exportOptionsSchema.shape.imageSize.options.map((value) => ({
          value,
          label: t(`size.${value}`),
          description: joinLabels([t(`size.descriptions.${value}`), estimateLabels[value]]),
        }))}
        value={selectedSize}
        onSelect={(imageSize) => onChange({ imageSize })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
