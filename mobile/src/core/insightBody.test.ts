import { personalizeInsightBody } from './insightBody';

function personalize(body, names = {}) {
  return personalizeInsightBody(
    body,
    { namesByKey: new Map(Object.entries(names)), periodEnd: '2027-01-11' },
    { formatDate: (date) => date, formatWeight: (kg) => `${kg * 2} lb` },
  );
}

test.each([
  ['after {custom1}', 'after Blend'],
  ['after custom1.', 'after Blend.'],
  ['custom1の後', 'Blendの後'],
  ['{custom1} and {custom12}', 'Blend and Ferritin'],
  ['{unknown}', 'unknown'],
  ['{date-30} to {date-0}', '2026-12-12 to 2027-01-11'],
  ['{40.5 kg}', '81 lb'],
  ['{40,5 kg}', '81 lb'],
])('%s reads %s', (body, expected) => {
  expect(personalize(body, { custom1: 'Blend', custom12: 'Ferritin' })).toBe(expected);
});

test.each([
  ['BPC-157', 'BPC-157'],
  ['*new* [mix](x)', '\\*new\\* \\[mix\\](x)'],
  ['1. Mix', '1\\. Mix'],
  ['- Mix', '\\- Mix'],
  ['Mix\n# Two', 'Mix \\# Two'],
  ['$& {date-0}', '$\\& {date-0}'],
])('the name %j stays plain text', (name, expected) => {
  expect(personalize('{custom1}', { custom1: name })).toBe(expected);
});
