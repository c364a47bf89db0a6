import { expect, test } from 'vitest';
import { buildRequest } from '../../../dev/server/buildRequests';
import { setUpProxyFixture } from '../../../dev/server/setUpProxyFixture';
import { buildCompletion, echoFindings } from '../../../dev/server/startStandInModel';

const fixture = setUpProxyFixture();

async function postRequest(options = {}) {
  const response = await (await fixture.startProxy({}, options)).postInsights(buildRequest());
  return { status: response.status, ...(await response.json()) };
}

test.each([
  ['is a refusal', buildCompletion({ content: null, refusal: 'I cannot help with that.' })],
  ['is a refusal', buildCompletion({ content: 'Energy' }, 'content_filter')],
  ['is a refusal', buildCompletion({ content: 'REFUSED' })],
  ['is truncated', buildCompletion({ content: 'Energy was' }, 'length')],
  ['is empty', buildCompletion({ content: ' \n' })],
  ['is empty', buildCompletion({ content: null })],
  ['exceeds 8000 characters', buildCompletion({ content: 'a'.repeat(8_001) })],
  [
    'has a name, date or weight that is not in the findings',
    buildCompletion({ content: 'Mood rose with {semaglutide}.' }),
  ],
  ['is not a chat completion', { body: { choices: [] } }],
  ['is not a chat completion', { body: 'Sign in' }],
])('a reply that %s gets 502 (case %#)', async (problem, reply) => {
  fixture.model.createReply = () => reply;

  expect(await postRequest()).toEqual({
    status: 502,
    error: 'modelFailed',
    message: expect.stringContaining(problem),
  });
});

test('a transient failure is retried, without waiting out Retry-After', async () => {
  fixture.model.createReply = (request) =>
    fixture.model.requests.length === 1
      ? { statusCode: 429, headers: { 'retry-after': '3600' }, body: {} }
      : echoFindings(request);

  expect((await postRequest()).status).toBe(200);
});

test('a lasting outage gets 502 after two attempts', async () => {
  fixture.model.createReply = () => ({ statusCode: 500, body: {} });

  expect((await postRequest()).status).toBe(502);
  expect(fixture.model.requests).toHaveLength(2);
});

test('a rejected API key is not retried', async () => {
  fixture.model.createReply = () => ({ statusCode: 401, body: {} });

  expect((await postRequest()).status).toBe(502);
  expect(fixture.model.requests).toHaveLength(1);
});

test('a model that never replies gets 504 at the deadline', async () => {
  fixture.model.createReply = () => new Promise(() => {});

  expect((await postRequest({ deadlineMilliseconds: 200 })).status).toBe(504);
});
