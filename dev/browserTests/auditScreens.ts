import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/catalogTypes';
import { navigateInApp, openScreenState, type Presentation } from '../screenshots/openScreenState';
import type { ScreenState } from '../screenshots/ScreenState';
import { findLayoutProblems } from './findLayoutProblems';

/** Lists the problems of the screen that `page` shows. */
export type ScreenCheck = (page: Page, state: ScreenState) => Promise<string[]>;

export const checkLayout: ScreenCheck = (page) => page.evaluate(findLayoutProblems);

/**
 * react-native-element-dropdown passes no props to its modal, so the browser's dialog element has
 * no name. The list inside it has one, and phones have no dialog element.
 */
function isUnnamedDropdownDialog(ruleId: string, state: ScreenState): boolean {
  return ruleId === 'aria-dialog-name' && state.name.endsWith('-list');
}

export const checkAxeRules: ScreenCheck = async (page, state) => {
  // The legacy mode saves a second page per run, and differs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .filter(({ id }) => !isUnnamedDropdownDialog(id, state))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
};

/** Groups the states that one launch can reach by navigation alone. */
export function groupByLaunch(states: ScreenState[]): ScreenState[][] {
  const groups = new Map<string, ScreenState[]>();
  for (const state of states) {
    const needsOwnLaunch = state.sql ?? state.configure ?? state.runSteps;
    const key = needsOwnLaunch ? state.name : `${state.scenario} ${state.hasPro}`;
    groups.set(key, [...(groups.get(key) ?? []), state]);
  }
  return [...groups.values()];
}

/** Visits one group of `groupByLaunch`. Console errors and error screens count as problems too. */
export async function auditStates(
  page: Page,
  states: ScreenState[],
  presentation: Presentation,
  checks: ScreenCheck[],
): Promise<string[]> {
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.message));

  const problems: string[] = [];
  for (const state of states) {
    if (state === states[0]) await openScreenState(page, state, presentation);
    else await navigateInApp(page, state.path);

    const errors = [...consoleErrors.splice(0), ...(await findErrorTitles(page, presentation.t))];
    const stateProblems = state.isFailure ? [] : errors;
    for (const check of checks) stateProblems.push(...(await check(page, state)));
    problems.push(...stateProblems.map((problem) => `${state.name}: ${problem}`));
  }
  return problems;
}

async function findErrorTitles(page: Page, t: Translate): Promise<string[]> {
  const errorTitles = (['load', 'startup', 'render', 'notFound'] as const).map((errorName) =>
    t(`common.errors.${errorName}Title`),
  );
  const headings = await page.getByRole('heading').allTextContents();
  return headings.filter((heading) => errorTitles.includes(heading));
}
