import PackageCheck from 'lucide-react-native/icons/package-check';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BackupDocument } from '@/core/backupFormat';
import type { TableName } from '@/core/logbook';
import { Card, Divider } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

/** The tables that users know as their own entries. */
const LISTED_TABLES = [
  'compounds',
  'schedules',
  'vials',
  'doseLogs',
  'checkIns',
  'weightEntries',
  'labResults',
  'progressPhotos',
  'insights',
] as const satisfies TableName[];

interface BackupSummaryProps {
  document: BackupDocument;
  /** Adds a column with what the restore replaces. */
  phoneRowCounts?: Record<TableName, number>;
}

export function BackupSummary({ document, phoneRowCounts }: BackupSummaryProps): ReactElement {
  const { t, formatDateTime } = useI18n();
  const today = useToday();
  return (
    <Card>
      <Row>
        <IconTile icon={PackageCheck} color="success" />
        <Column gap="none" fill>
          <Text variant="cardTitle" role="heading">
            {t('backup.restore.readyTitle')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('backup.restore.madeOn', {
              date: formatDateTime(document.createdAt, today, 'withYear'),
            })}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        {phoneRowCounts && (
          <Row justify="flex-end" aria-hidden>
            {[t('backup.restore.onPhone'), t('backup.restore.inBackup')].map((title) => (
              <Text key={title} variant="captionStrong" color="secondaryText" style={styles.count}>
                {title}
              </Text>
            ))}
          </Row>
        )}
        {LISTED_TABLES.map((tableName) => (
          <Fragment key={tableName}>
            <Divider />
            <CountRow
              tableName={tableName}
              backupRowCount={document.tables[tableName].length}
              phoneRowCount={phoneRowCounts?.[tableName]}
            />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

interface CountRowProps {
  tableName: TableName;
  backupRowCount: number;
  phoneRowCount?: number;
}

function CountRow({ tableName, backupRowCount, phoneRowCount }: CountRowProps): ReactElement {
  const { t, formatNumber } = useI18n();
  const table = t(`backup.tables.${tableName}`);
  const backupCount = formatNumber(backupRowCount);
  const phoneCount = phoneRowCount === undefined ? null : formatNumber(phoneRowCount);
  const label =
    phoneCount === null
      ? t('backup.restore.countsLabel', { table, backupCount })
      : t('backup.restore.comparedCountsLabel', { table, backupCount, phoneCount });
  return (
    <Row accessible role="group" accessibilityLabel={label}>
      <Text style={styles.name}>{table}</Text>
      {phoneCount !== null && (
        <Text color="secondaryText" style={styles.count}>
          {phoneCount}
        </Text>
      )}
      <Text variant="bodyStrong" style={styles.count}>
        {backupCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  count: { width: '26%', textAlign: 'right' },
});
