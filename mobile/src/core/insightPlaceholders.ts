/**
 * The proxy knows no names, dates or weight unit. It writes `{custom1}`, `{date-30}` and
 * `{86.4 kg}` into the text, and the phone replaces them.
 */
export type Placeholder = { nameKey: string } | { dayOffset: number } | { kg: number };

/** A custom key also matches without its braces, which a model may drop. */
const PLACEHOLDER_PATTERN = /\{([^{}]*)\}|\bcustom\d+\b/g;

export function formatPlaceholder(placeholder: Placeholder): string {
  if ('dayOffset' in placeholder) return `{date-${Math.abs(placeholder.dayOffset)}}`;
  return 'kg' in placeholder ? `{${placeholder.kg} kg}` : `{${placeholder.nameKey}}`;
}

/** The name key of a custom marker's typed unit. */
export function getUnitKey(markerKey: string): string {
  return `${markerKey}.unit`;
}

export function listPlaceholders(text: string): Placeholder[] {
  return [...text.matchAll(PLACEHOLDER_PATTERN)].map(([match, content]) =>
    parsePlaceholder(content ?? match),
  );
}

/** Makes one pass, so that a replacement is never read as a placeholder itself. */
export function replacePlaceholders(
  text: string,
  getReplacement: (placeholder: Placeholder) => string,
): string {
  return text.replace(PLACEHOLDER_PATTERN, (match, content: string | undefined) =>
    getReplacement(parsePlaceholder(content ?? match)),
  );
}

function parsePlaceholder(content: string): Placeholder {
  const [, daysAgo] = /^date-(\d{1,2})$/.exec(content) ?? [];
  if (daysAgo) return { dayOffset: 0 - Number(daysAgo) };
  const [, kg] = /^(\d+(?:[.,]\d+)?) ?kg$/.exec(content) ?? [];
  return kg ? { kg: Number(kg.replace(',', '.')) } : { nameKey: content };
}
