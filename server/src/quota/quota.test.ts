import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildRequest, INSTALL_TOKEN } from '../../../dev/server/buildRequests';
import { setUpProxyFixture } from '../../../dev/server/setUpProxyFixture';
import { buildCompletion } from '../../../dev/server/startStandInModel';
import { getAddressKey } from './getAddressKey';

const fixture = setUpProxyFixture();
const request = buildRequest();

async function postRepeatedly(proxy, count, getBody = () => request) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await proxy.postInsights(getBody())).status);
  return statuses;
}

async function readCounts() {
  const rows = await fixture.schema.queryRows('SELECT count FROM daily_usage ORDER BY count');
  return rows.map((row) => row.count);
}

const buildNewInstallRequest = () => ({ ...request, installToken: randomUUID() });
const setClock = (isoTime) => ({ getNow: () => new Date(isoTime) });

describe('the daily limit', () => {
  test('gives exactly five successes to twenty concurrent requests across two instances', async () => {
    const proxies = await Promise.all([fixture.startProxy(), fixture.startProxy()]);

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => proxies[index % 2].postInsights(request)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(15).fill(429),
    ]);
  });

  test('survives a restart', async () => {
    const firstProxy = await fixture.startProxy();
    await postRepeatedly(firstProxy, 5);
    await firstProxy.close();

    expect(await postRepeatedly(await fixture.startProxy(), 1)).toEqual([429]);
  });

  test('applies to each token separately', async () => {
    const proxy = await fixture.startProxy();
    await postRepeatedly(proxy, 5);

    expect(await postRepeatedly(proxy, 1, buildNewInstallRequest)).toEqual([200]);
  });

  test('starts again at midnight UTC', async () => {
    let now = new Date('2027-01-11T23:59:59Z');
    const proxy = await fixture.startProxy({}, { getNow: () => now });
    await postRepeatedly(proxy, 5);

    now = new Date('2027-01-12T00:00:00Z');

    expect(await postRepeatedly(proxy, 1)).toEqual([200]);
  });

  test('does not count a failed generation', async () => {
    fixture.model.createReply = () => buildCompletion({ content: '' });

    await postRepeatedly(await fixture.startProxy(), 1);

    expect(await readCounts()).toEqual([0, 0]);
  });

  test('does not count a request whose client disconnected', async () => {
    const controller = new AbortController();
    fixture.model.createReply = () => new Promise(() => controller.abort());
    const proxy = await fixture.startProxy();

    await expect(proxy.postInsights(request, { signal: controller.signal })).rejects.toThrow();

    await expect.poll(readCounts, { timeout: 10_000 }).toEqual([0, 0]);
  });
});

describe('stored usage', () => {
  test('is the day, a hash of the token and the count', async () => {
    await postRepeatedly(await fixture.startProxy(), 2);

    const rows = await fixture.schema.queryRows('SELECT * FROM daily_usage ORDER BY token_hash');

    expect(rows).toEqual([
      { day: expect.any(Date), token_hash: expect.stringMatching(/^[0-9a-f]{64}$/), count: 2 },
      { day: expect.any(Date), token_hash: 'global', count: 2 },
    ]);
    expect(JSON.stringify(rows)).not.toContain(INSTALL_TOKEN);
  });

  test('of earlier days is purged', async () => {
    await postRepeatedly(await fixture.startProxy({}, setClock('2027-01-11T12:00Z')), 1);

    await fixture.startProxy({}, setClock('2027-01-12T00:00Z'));

    expect(await readCounts()).toEqual([]);
  });
});

describe('the global daily limit', () => {
  test('refuses new tokens once it is reached', async () => {
    const proxy = await fixture.startProxy({ GLOBAL_DAILY_LIMIT: '2' });

    expect(await postRepeatedly(proxy, 3, buildNewInstallRequest)).toEqual([200, 200, 503]);
  });

  test("does not use up the refused token's own count", async () => {
    await postRepeatedly(await fixture.startProxy({ GLOBAL_DAILY_LIMIT: '1' }), 2);

    expect(await readCounts()).toEqual([1, 1]);
  });
});

describe('the address limit', () => {
  async function postFromAddresses(settings, addresses) {
    const proxy = await fixture.startProxy({ ADDRESS_HOURLY_LIMIT: '1', ...settings });
    const errors = [];
    for (const address of addresses) {
      const headers = { 'x-forwarded-for': address };
      const response = await proxy.postInsights(buildNewInstallRequest(), { headers });
      errors.push([response.status, (await response.json()).error]);
    }
    return errors;
  }

  test('refuses new tokens from one address, whatever its forwarding header says', async () => {
    expect(await postFromAddresses({}, ['192.0.2.1', '192.0.2.2'])).toEqual([
      [200, undefined],
      [429, 'addressLimit'],
    ]);
  });

  test('counts the forwarded address behind a trusted proxy', async () => {
    const settings = { TRUSTED_PROXIES: '127.0.0.1' };

    expect(await postFromAddresses(settings, ['192.0.2.1', '192.0.2.2'])).toEqual([
      [200, undefined],
      [200, undefined],
    ]);
  });

  test.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
    ['::ffff:192.0.2.1', '192.0.2.1', true],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ])('%s and %s share a count: %s', (first, second, expected) => {
    expect(getAddressKey(first) === getAddressKey(second)).toBe(expected);
  });
});
