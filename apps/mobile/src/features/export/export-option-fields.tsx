import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportOptionsSchema } from '../../core/export/export-options';
import { getFileName, getSharedFileType } from '../../core/export/export-plan';
import { supportsCardLayout } from '../../core/export/paper-layout';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { FileNameField } from './file-name-field';
import { ImageSizeRow } from './image-size-row';
import type { ExportFormProps } from './use-export-form';

function PaperSizeRow({ form, onChange }: ExportFormProps): ReactNode {
  const { t } = useTranslation('export');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('paper.label')}
        value={t(`paper.${form.values.paperSize}`)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('paper.label')}
        options={exportOptionsSchema.shape.paperSize.options.map((value) => ({
          value,
          label: t(`paper.${value}`),
          description: t(`paper.descriptions.${value}`),
        }))}
        value={form.values.paperSize}
        onSelect={(paperSize) => onChange({ paperSize })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function ExportOptionFields({ form, onChange }: ExportFormProps): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const { values, request, selectedPages, regionCount } = form;
  const { documents } = request;
  const fileType = getSharedFileType(request);
  const isPdf = values.format === 'pdf';
  const hasCard = documents.some((document) => supportsCardLayout(document, documents.length));
  const strippedDescription = t(fileType === 'zip' ? 'metadata.strippedZip' : 'metadata.stripped');

  return (
    <>
      <SegmentedControl
        label={t('format.label')}
        options={exportOptionsSchema.shape.format.options.map((value) => ({
          value,
          label: t(`format.${value}`),
        }))}
        value={values.format}
        onChange={(format) => onChange({ format })}
      />
      <ListCard>
        <FileNameField
          fileName={getFileName(request.baseName, fileType)}
          onChangeText={(fileName) => onChange({ fileName })}
        />
        {isPdf && documents.length > 1 && (
          <SwitchRow
            title={t('merge')}
            isOn={values.isMerged}
            onChange={(isMerged) => onChange({ isMerged })}
          />
        )}
        <ImageSizeRow form={form} onChange={onChange} />
        {isPdf && <PaperSizeRow form={form} onChange={onChange} />}
        {isPdf && hasCard && (
          <SwitchRow
            title={t('cardLayout.title')}
            subtitle={t('cardLayout.subtitle')}
            isOn={request.options.usesCardLayout}
            onChange={(usesCardLayout) => onChange({ usesCardLayout })}
          />
        )}
        <SwitchRow
          title={t('metadata.title')}
          subtitle={values.stripsMetadata ? strippedDescription : t('metadata.kept')}
          isOn={values.stripsMetadata}
          onChange={(stripsMetadata) => onChange({ stripsMetadata })}
        />
        <ListRow
          title={t('redaction.row')}
          value={
            regionCount === 0 ? t('common:none') : t('redaction.areaCount', { count: regionCount })
          }
          hasChevron
          disabled={selectedPages.length === 0}
          onPress={() => onChange({ redactionPageId: selectedPages[0]?.id ?? null })}
        />
      </ListCard>
    </>
  );
}
