import { setTimeout } from 'node:timers/promises';
import OpenAI, { APIConnectionError, InternalServerError, RateLimitError } from 'openai';
import { ApiError } from '../ApiError';
import type { Config } from '../config';
import type { Prompt } from './buildPrompt';
import { readCompletion } from './readCompletion';

/** Resolves with the card's markdown. Rejects with an `ApiError`, at once when `signal` aborts. */
export type WriteCard = (prompt: Prompt, signal: AbortSignal) => Promise<string>;

const MAX_COMPLETION_TOKENS = 2_000;
const RETRY_DELAY_MILLISECONDS = 500;
const TRANSIENT_ERROR_TYPES = [APIConnectionError, InternalServerError, RateLimitError];

export function createCardWriter(config: Config): WriteCard {
  const client = new OpenAI({
    baseURL: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    // The SDK waits out any Retry-After header and ignores the abort signal meanwhile.
    maxRetries: 0,
    logLevel: 'off',
  });

  function requestCompletion(prompt: Prompt, signal: AbortSignal): Promise<unknown> {
    return client.chat.completions.create(
      {
        model: config.MODEL_NAME,
        max_completion_tokens: MAX_COMPLETION_TOKENS,
        messages: [
          { role: 'system', content: prompt.instructions },
          { role: 'user', content: prompt.findings },
        ],
      },
      { signal },
    );
  }

  async function requestWithRetry(prompt: Prompt, signal: AbortSignal): Promise<unknown> {
    try {
      return await requestCompletion(prompt, signal);
    } catch (error) {
      if (!TRANSIENT_ERROR_TYPES.some((type) => error instanceof type)) throw error;
      await setTimeout(RETRY_DELAY_MILLISECONDS, undefined, { signal });
      return requestCompletion(prompt, signal);
    }
  }

  return async (prompt, signal) => {
    const completion = await requestWithRetry(prompt, signal).catch((cause: unknown) => {
      throw signal.aborted
        ? new ApiError('modelTimeout', 'The request ended before the model replied', { cause })
        : new ApiError('modelFailed', 'The request to MODEL_BASE_URL failed', { cause });
    });
    return readCompletion(completion, prompt);
  };
}
