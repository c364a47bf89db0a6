import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelRequest {
  model: string;
  messages: { role: string; content: string }[];
}

export interface ModelReply {
  statusCode?: number;
  headers?: Record<string, string>;
  body: unknown;
}

export interface StandInModel {
  /** The server settings that point at this stand-in. */
  settings: Record<'MODEL_BASE_URL' | 'MODEL_NAME' | 'MODEL_API_KEY', string>;
  requests: ModelRequest[];
  /** Replace it to delay, fail or refuse. */
  createReply(request: ModelRequest): ModelReply | Promise<ModelReply>;
  close(): Promise<void>;
}

const API_KEY = 'stand-in-key';

export function buildCompletion(
  message: { content: string | null; refusal?: string },
  finishReason = 'stop',
): ModelReply {
  const choice = { message: { role: 'assistant', ...message }, finish_reason: finishReason };
  return { body: { object: 'chat.completion', choices: [{ index: 0, ...choice }] } };
}

/** The findings are already markdown, so they serve as the card, in English. */
export function echoFindings({ messages }: ModelRequest): ModelReply {
  return buildCompletion({ content: messages.at(-1)?.content ?? null });
}

/** Serves OpenAI's chat completions API on a free loopback port. It is not a language model. */
export async function startStandInModel(): Promise<StandInModel> {
  const server = createServer(async (request, response) => {
    const modelRequest = (await json(request)) as ModelRequest;
    model.requests.push(modelRequest);
    const isAccepted =
      request.url === '/v1/chat/completions' &&
      request.headers.authorization === `Bearer ${API_KEY}`;
    const reply: ModelReply = isAccepted
      ? await model.createReply(modelRequest)
      : { statusCode: 400, body: { error: { message: 'Unexpected path or API key' } } };
    response
      .writeHead(reply.statusCode ?? 200, { 'content-type': 'application/json', ...reply.headers })
      .end(JSON.stringify(reply.body));
  });
  // It does not keep the process alive after the proxy has stopped.
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  const model: StandInModel = {
    settings: {
      MODEL_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_NAME: 'stand-in',
      MODEL_API_KEY: API_KEY,
    },
    requests: [],
    createReply: echoFindings,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return model;
}
