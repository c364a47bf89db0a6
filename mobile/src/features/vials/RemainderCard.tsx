import type { ReactElement } from 'react';
import { calculateVialRemainder, getVialContent } from '@/core/vialRemainder';
import type { VialEditorData } from '@/db/vialOverview';
import { Card } from '@/design/Card';
import { CardHeading } from '@/design/Heading';
import { Text } from '@/design/Text';
import { useI18n } from '@/i18n/useI18n';
import { useEnteredVial } from './vialForm';
import { VialLevel } from './VialLevel';
import { REMAINDER_DISPLAY_DIGITS } from './vialText';

/** Follows the fields as they are typed, so it is absent while they are not valid. */
export function RemainderCard({ data }: { data: VialEditorData }): ReactElement | null {
  const { t, formatAmount, formatNumber } = useI18n();
  const vial = useEnteredVial();
  if (vial === null) return null;

  const content = getVialContent(vial);
  const remainder = calculateVialRemainder(vial, data.doseTotals);
  return (
    <Card>
      <CardHeading title={t('vials.remainder.title')}>
        {remainder.type === 'known' && (
          <Text variant="bodyStrong" align="right">
            {t('vials.remainder.ofContent', {
              remaining: formatNumber(Math.max(0, remainder.amount), REMAINDER_DISPLAY_DIGITS),
              content: formatAmount(content.amount, content.unit),
            })}
          </Text>
        )}
      </CardHeading>
      <VialLevel
        vial={vial}
        remainder={remainder}
        category={data.compound.category}
        schedules={vial.finished ? [] : data.schedules}
      />
    </Card>
  );
}
