import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { InsightsRequest, InsightsSeries } from '@/core/insightsContract';
import { TextButton } from '@/design/Button';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { QueryContent } from '@/features/common/QueryContent';
import { useServices } from '@/features/common/useServices';
import type { Translate } from '@/i18n/catalogTypes';
import { useI18n } from '@/i18n/useI18n';
import { buildInsightsRequest } from './buildInsightsRequest';
import { useInsightsPayload } from './useInsightsPayload';

const COLLAPSED_ENTRY_COUNT = 2;

/** Shows the request that Generate would send now, built by the same functions. */
export function RequestPreview(): ReactElement {
  return (
    <QueryContent query={useInsightsPayload()}>
      {({ series }) => <RequestText series={series} />}
    </QueryContent>
  );
}

function RequestText({ series }: { series: InsightsSeries }): ReactElement {
  const { t, language } = useI18n();
  const services = useServices();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const requestQuery = useQuery({
    queryKey: ['insightsRequest', language, series],
    queryFn: () => buildInsightsRequest(services, language, series),
  });
  const isExpandable = Object.values(series).some(({ length }) => length > COLLAPSED_ENTRY_COUNT);

  return (
    <Column gap="sm" style={styles.preview}>
      <Row justify="space-between">
        <Text variant="bodyStrong" role="heading">
          {t('insights.consent.previewTitle')}
        </Text>
        {isExpandable && (
          <TextButton
            label={t(isExpanded ? 'insights.consent.showLess' : 'insights.consent.showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('insights.consent.previewHint')}
      </Text>
      <QueryContent query={requestQuery}>
        {(request) => (
          <View style={styles.box}>
            {formatFields(t, request, isExpanded ? Infinity : COLLAPSED_ENTRY_COUNT).map((text) => (
              <Text key={text} variant="micro" style={styles.code}>
                {text}
              </Text>
            ))}
          </View>
        )}
      </QueryContent>
    </Column>
  );
}

/** Returns each field of `request` as text, with one line for each entry of a series. */
function formatFields(t: Translate, request: InsightsRequest, maxEntryCount: number): string[] {
  return Object.entries(request).map(([name, value]) => {
    if (typeof value === 'string' || value.length === 0) return `${name}: ${JSON.stringify(value)}`;
    const lines = value.slice(0, maxEntryCount).map((entry) => {
      const fields = Object.entries(entry).map(([key, field]) => `${key}:\u00A0${field}`);
      return `{${fields.join(', ')}}`;
    });
    const count = value.length - lines.length;
    if (count > 0) lines.push(t('insights.consent.omittedEntries', { count }));
    return [`${name}:`, ...lines].join('\n');
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { paddingTop: spacing.xs },
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
