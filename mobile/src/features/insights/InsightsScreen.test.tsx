import { sql } from 'drizzle-orm';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { addDays } from '@/core/calendar';
import { readInsightPage, saveInsight } from '@/db/insights';
import { insertRows } from '@/db/rows';
import { checkIns, compounds, doseLogs } from '@/db/schema';
import { readSettings, updateSettings } from '@/db/settings';
import { buildCheckIn, buildCompound, buildDoseLog } from '../../../../dev/testing/builders';
import {
  advanceTime,
  flushUpdates,
  pressControl,
  renderApp,
} from '../../../../dev/testing/renderApp';

const CONSENTED_AT = '2027-01-01T09:00:00+01:00';

/** A Pro user with consent, 14 check-ins and one dose of a compound with a typed name. */
function renderInsights({
  hasConsent = true,
  checkInCount = 14,
  prepare = () => {},
  ...options
} = {}) {
  return renderApp({
    url: '/insights',
    isPro: true,
    ...options,
    prepare: (database, services) => {
      const days = Array.from({ length: checkInCount }, (_, index) =>
        addDays('2027-01-11', -index),
      );
      insertRows(
        database,
        checkIns,
        days.map((day) => buildCheckIn({ id: day, day })),
      );
      insertRows(database, compounds, [buildCompound({ templateKey: null, name: '*My* [blend]' })]);
      insertRows(database, doseLogs, [buildDoseLog({ note: 'Sore' })]);
      updateSettings(database, { aiConsentAt: hasConsent ? CONSENTED_AT : null });
      services.insights.body = 'Energy was higher.';
      prepare(database, services);
    },
  });
}

function storeCard(body) {
  return (database) =>
    saveInsight(database, {
      id: 'insight',
      createdAt: '2027-01-04T08:15:00+01:00',
      periodStart: '2026-10-07',
      periodEnd: '2027-01-04',
      language: 'en',
      body,
    });
}

const listStoredCards = ({ database }) => readInsightPage(database, null).items;
const getGenerateButton = () => screen.getByRole('button', { name: 'Generate insights' });

afterEach(() => jest.restoreAllMocks());

describe('access', () => {
  test('a free user gets the upgrade prompt and no Generate button', async () => {
    await renderInsights({ isPro: false });

    expect(screen.getByRole('button', { name: /Pro/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate insights' })).toBeNull();
  });

  test('acceptance 9: Insights offline', async () => {
    await renderInsights({ prepare: (_, { connectivity }) => connectivity.setOnline(false) });

    expect(getGenerateButton()).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  test('the button is enabled when the connection returns', async () => {
    const services = await renderInsights({
      prepare: (_, { connectivity }) => connectivity.setOnline(false),
    });

    act(() => services.connectivity.setOnline(true));

    expect(getGenerateButton()).toBeEnabled();
  });

  test('a build without a proxy address says so', async () => {
    await renderInsights({ prepare: (_, services) => (services.insights = null) });

    expect(getGenerateButton()).toBeDisabled();
    expect(screen.getByText('Not available in this version')).toBeOnTheScreen();
  });

  test('with too little data, the screen shows what is missing', async () => {
    await renderInsights({ checkInCount: 13 });

    expect(getGenerateButton()).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Check in.*13 of 14$/ })).toBeOnTheScreen();
  });
});

describe('consent', () => {
  test('declining sends and stores nothing', async () => {
    const { insights, database } = await renderInsights({ hasConsent: false });

    await pressControl('Generate insights');
    await pressControl('Not now');

    expect(insights.requests).toEqual([]);
    expect(readSettings(database).aiConsentAt).toBeNull();
  });

  test('agreeing stores the consent and generates', async () => {
    const { database } = await renderInsights({ hasConsent: false });

    await pressControl('Generate insights');
    await pressControl('Agree and generate');

    expect(readSettings(database).aiConsentAt).toMatch(/^2027-01-11T09:41/);
    expect(await screen.findByText('Energy was higher.')).toBeOnTheScreen();
  });

  test('the preview shows the token and the entries that are then sent', async () => {
    const { insights } = await renderInsights({ hasConsent: false });
    await pressControl('Generate insights');
    await pressControl('Show all');
    const [token, doses, scores] = [/^installToken:/, /^doses:/, /^checkIns:/].map(
      (pattern) => screen.getByText(pattern).props.children,
    );

    await pressControl('Agree and generate');

    expect(token).toContain(insights.requests[0].installToken);
    expect(doses).toMatch(/\{dayOffset:\s0, compound:\scustom1, amount:\s2.5, unit:\smg\}$/);
    expect(scores.match(/dayOffset/g)).toHaveLength(insights.requests[0].checkIns.length);
  });

  test('a card that arrives after consent was withdrawn is discarded', async () => {
    const services = await renderInsights();
    services.insights.delayMs = 5_000;
    await pressControl('Generate insights');

    updateSettings(services.database, { aiConsentAt: null });
    await advanceTime(5_000);

    expect(listStoredCards(services)).toEqual([]);
  });
});

describe('generating', () => {
  test('sends no date, id, note or typed name', async () => {
    const { insights } = await renderInsights();

    await pressControl('Generate insights');

    expect(insights.requests).toHaveLength(1);
    expect(JSON.stringify(insights.requests)).not.toMatch(/2027-|"id"|Sore|blend/);
  });

  test('uses the same install token each time', async () => {
    const { insights } = await renderInsights();

    await pressControl('Generate insights');
    await pressControl('Generate insights');

    expect(insights.requests[1].installToken).toBe(insights.requests[0].installToken);
  });

  test("stores the phone's dates, not the proxy's", async () => {
    const response = { body: 'Text', periodStart: '2026-10-13', periodEnd: '2027-01-10' };
    const services = await renderInsights({ now: '2027-01-11T00:30:00' });
    services.insights.generateInsight = async () => ({ response });

    await pressControl('Generate insights');

    expect(listStoredCards(services)).toMatchObject([
      { periodStart: '2026-10-14', periodEnd: '2027-01-11', language: 'en' },
    ]);
  });

  test("puts back the user's name as plain text, with their dates and weight unit", async () => {
    const services = await renderInsights({
      prepare: (database) => updateSettings(database, { weightUnit: 'lb' }),
    });
    services.insights.body = 'On {custom1}: {80 kg} on {date-7}.';

    await pressControl('Generate insights');

    expect(await screen.findByText('On *My* [blend]: 176.4 lb on Jan 4.')).toBeOnTheScreen();
  });

  test('shows progress while it waits', async () => {
    const { insights } = await renderInsights();
    insights.delayMs = 5_000;

    await pressControl('Generate insights');

    expect(screen.getByRole('progressbar', { name: 'Looking for patterns…' })).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    const { insights } = await renderInsights();
    const button = getGenerateButton();

    act(() => [button, button].forEach((element) => fireEvent.press(element)));
    await flushUpdates();

    expect(insights.requests).toHaveLength(1);
  });

  test.each(['timeout', 'network', 'refused'])(
    'a %s failure shows the retry message and saves nothing',
    async (failure) => {
      const services = await renderInsights();
      services.insights.failure = failure;

      await pressControl('Generate insights');

      expect(screen.getByText('Nothing was saved. Please try again.')).toBeOnTheScreen();
      expect(listStoredCards(services)).toEqual([]);
    },
  );

  test('trying again after a failure gives the card', async () => {
    const { insights } = await renderInsights();
    insights.failure = 'timeout';
    await pressControl('Generate insights');
    insights.failure = null;

    await pressControl('Try again');

    expect(await screen.findByText('Energy was higher.')).toBeOnTheScreen();
  });

  test('the daily limit says when to try again, in local time', async () => {
    const { insights } = await renderInsights();
    insights.failure = 'dailyLimit';

    await pressControl('Generate insights');

    expect(screen.getByText(/5 insights a day. Try again after 0?1:00/)).toBeOnTheScreen();
  });

  test('a card that could not be stored is saved by a retry, with no second request', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await renderInsights();
    services.database.run(sql`PRAGMA query_only = ON`);
    await pressControl('Generate insights');
    services.database.run(sql`PRAGMA query_only = OFF`);

    await pressControl('Try again');

    expect(listStoredCards(services)).toHaveLength(1);
    expect(services.insights.requests).toHaveLength(1);
  });
});

describe('past cards', () => {
  test('show their date, period, text and footer', async () => {
    await renderInsights({ prepare: storeCard('## Labs\n- **Estradiol** rose.') });

    expect(await screen.findByRole('heading', { name: /^Jan 4, 0?8:15/ })).toBeOnTheScreen();
    expect(screen.getByText('Oct 7, 2026 – Jan 4, 2027')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Labs' })).toBeOnTheScreen();
    expect(screen.getByText('Estradiol rose.')).toBeOnTheScreen();
    expect(screen.getByText(/^Not medical advice/)).toBeOnTheScreen();
  });

  test('show links, images and HTML as inert text', async () => {
    const body =
      '[a](https://a.invalid) ![b](https://b.invalid/b.png) <https://c.invalid> <b>d</b>';

    await renderInsights({ prepare: storeCard(body) });

    expect(await screen.findByText(body)).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await renderInsights({ prepare: storeCard('Mood was steady.') });

    await pressControl(/^Delete the insight from Jan 4/);

    expect(screen.queryByText('Mood was steady.')).toBeNull();
    expect(screen.getByText('No insights yet')).toBeOnTheScreen();
  });

  test('come back with Undo', async () => {
    await renderInsights({ prepare: storeCard('Mood was steady.') });
    await pressControl(/^Delete the insight from Jan 4/);

    await pressControl('Undo');

    expect(await screen.findByText('Mood was steady.')).toBeOnTheScreen();
  });
});
