import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { ShareFileSheet } from '@/features/archive/ShareFileSheet';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { writeCsvExport } from './writeCsvExport';

export function CsvExportRow(): ReactElement {
  const { t } = useI18n();
  const services = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ItemRow
        title={t('backup.csv.title')}
        subtitle={t('backup.csv.hint')}
        leading={<IconTile icon={FileSpreadsheet} size="small" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <ShareFileSheet
        isVisible={isSheetVisible}
        title={t('backup.csv.title')}
        message={t('backup.csv.message')}
        actionLabel={t('backup.csv.action')}
        progressLabel={t('backup.csv.progress')}
        writeFile={(reportProgress) => writeCsvExport(services, new Date(), reportProgress)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
