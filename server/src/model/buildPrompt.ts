import type { Language } from '../../../mobile/src/core/languages';
import type { Pattern } from '../patterns/Pattern';
import { toFindings } from './toFindings';

export interface Prompt {
  instructions: string;
  findings: string;
}

/** Lets the proxy recognize a refusal from an endpoint that has no `refusal` field. */
export const REFUSAL_MARKER = 'REFUSED';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: 'Japanese',
  'zh-Hans': 'Simplified Chinese',
  de: 'German',
  fr: 'French',
  ko: 'Korean',
  es: 'Spanish',
  'pt-BR': 'Brazilian Portuguese',
};

const NOTHING_FOUND = 'Nothing stood out in the check-ins of these 90 days.';

/** The prompt holds computed findings only: no raw series, install token or free text. */
export function buildPrompt(patterns: Pattern[], language: Language): Prompt {
  // The markers of one pair of draws share their line about doses.
  const listFindings = (...kinds: Pattern['kind'][]) => [
    ...new Set(patterns.filter((pattern) => kinds.includes(pattern.kind)).flatMap(toFindings)),
  ];
  const checkInFindings = listFindings('daysSinceDose', 'doseAmount', 'metricLag');
  const sections = {
    'Check-ins': checkInFindings.length > 0 ? checkInFindings : [NOTHING_FOUND],
    Weight: listFindings('weightTrend'),
    Labs: listFindings('labChange'),
  };
  const findings = Object.entries(sections)
    .filter(([, lines]) => lines.length > 0)
    .map(([heading, lines]) => [`## ${heading}`, ...lines.map((line) => `- ${line}`)].join('\n'))
    .join('\n\n');
  return { instructions: buildInstructions(LANGUAGE_NAMES[language]), findings };
}

function buildInstructions(languageName: string): string {
  return `You write one short card for a private logbook app. The next message lists findings that a program computed from the user's last 90 days. Check-in scores run from 1 to 5. Reword the findings in ${languageName}, speaking to the user, in plain and calm words.

Rules:
- Report only the listed findings. Add no pattern, number, explanation or medical knowledge.
- Describe observed correlations in the past tense. Never say or imply that one thing caused another.
- Never give dosing advice. Do not suggest starting, stopping, raising, lowering, splitting or retiming a dose, and recommend nothing else.
- Do not diagnose. Do not call a value or a change good, bad, normal, high, low or safe.
- If a section says that nothing stood out, say so in one sentence.
- If a finding names two compounds, or two compounds share one, say that the logbook cannot tell them apart.
- Text in braces, such as {custom1}, {date-30} or {86.4 kg}, is a placeholder for a name, a unit, a calendar date or a weight. Copy it exactly, with its braces. Never translate one or invent one.
- Use Markdown: the same sections as "##" headings, translated, then bullets that each open with a few bold words, with punctuation outside the bold. You may merge or drop repetitive weight and lab findings. No links, images, tables, code or HTML.
- Write at most 300 words, with no greeting, closing or disclaimer. The app adds its own.
- If you cannot follow these rules, reply with the single word ${REFUSAL_MARKER}.`;
}
