import { addDays, type LocalDate } from './calendar';
import { replacePlaceholders, type Placeholder } from './insightPlaceholders';
import type { InsightsPayload } from './insightsPayload';

export interface InsightFormatters {
  formatDate(date: LocalDate): string;
  formatWeight(kg: number): string;
}

/** Puts the user's names, dates and weight unit into the proxy's markdown, as plain text. */
export function personalizeInsightBody(
  body: string,
  { namesByKey, periodEnd }: Pick<InsightsPayload, 'namesByKey' | 'periodEnd'>,
  { formatDate, formatWeight }: InsightFormatters,
): string {
  function getText(placeholder: Placeholder): string {
    if ('dayOffset' in placeholder) return formatDate(addDays(periodEnd, placeholder.dayOffset));
    if ('kg' in placeholder) return formatWeight(placeholder.kg);
    return namesByKey.get(placeholder.nameKey) ?? placeholder.nameKey;
  }
  return replacePlaceholders(body, (placeholder) => escapeMarkdown(getText(placeholder)));
}

/** Escapes inline syntax anywhere, and list syntax at the start, since `text` may open a line. */
function escapeMarkdown(text: string): string {
  return text
    .replace(/[\t\r\n]+/g, ' ')
    .trim()
    .replace(/[\\`*_[\]<>&~|#]/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2');
}
