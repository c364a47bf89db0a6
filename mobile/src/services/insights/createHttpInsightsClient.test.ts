import { createHttpInsightsClient } from './createHttpInsightsClient';

const request = {
  installToken: 'token',
  language: 'en',
  doses: [],
  checkIns: [],
  weights: [],
  labs: [],
};
const response = { body: 'Text', periodStart: '2026-10-14', periodEnd: '2027-01-11' };

function generateWithFetch(fetchImplementation) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
  return createHttpInsightsClient('http://127.0.0.1/proxy/').generateInsight(request);
}

function replyWith(status, text) {
  return async () => ({ ok: status === 200, status, json: async () => JSON.parse(text) });
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('posts the request without cookies, and returns the reply', async () => {
  const result = await generateWithFetch(replyWith(200, JSON.stringify(response)));

  expect(result).toEqual({ response });
  expect(fetch).toHaveBeenCalledWith(
    'http://127.0.0.1/proxy/insights',
    expect.objectContaining({ method: 'POST', body: JSON.stringify(request), credentials: 'omit' }),
  );
});

test.each([
  [429, '{"error":"dailyLimit"}', 'dailyLimit'],
  [429, '{"error":"addressLimit"}', 'refused'],
  [502, '{"error":"modelFailed"}', 'refused'],
  [200, '<html>Sign in to this network</html>', 'refused'],
  [200, JSON.stringify({ ...response, body: ' ' }), 'refused'],
])('status %i with %s fails as %s', async (status, text, failure) => {
  expect(await generateWithFetch(replyWith(status, text))).toEqual({ failure });
});

test('a broken connection fails as network', async () => {
  const result = await generateWithFetch(() => Promise.reject(new Error('Connection lost')));

  expect(result).toEqual({ failure: 'network' });
});

test('a request that is open after 30 seconds fails as timeout', async () => {
  const controller = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);

  const result = generateWithFetch(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  controller.abort();

  expect(await result).toEqual({ failure: 'timeout' });
  expect(AbortSignal.timeout).toHaveBeenCalledWith(30_000);
});
