import { z } from 'zod';
import { formatPlaceholder, listPlaceholders } from '../../../mobile/src/core/insightPlaceholders';
import { ApiError } from '../ApiError';
import { REFUSAL_MARKER, type Prompt } from './buildPrompt';

const MAX_BODY_LENGTH = 8_000;

/** A compatible endpoint need not match the SDK's types, so its reply is checked. */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Returns the card's text, or throws `modelFailed` when the reply must not be shown. */
export function readCompletion(completion: unknown, prompt: Prompt): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) throw createReplyError('is not a chat completion');

  const body = choice.message.content?.trim() ?? '';
  const isFiltered = choice.finish_reason === 'content_filter';
  if (choice.message.refusal || isFiltered || body.includes(REFUSAL_MARKER)) {
    throw createReplyError('is a refusal');
  }
  if (choice.finish_reason !== 'stop') throw createReplyError('is truncated');
  if (body === '') throw createReplyError('is empty');
  if (body.length > MAX_BODY_LENGTH)
    throw createReplyError(`exceeds ${MAX_BODY_LENGTH} characters`);

  const isInFindings = (placeholder: string) => prompt.findings.includes(placeholder);
  if (!listPlaceholders(body).map(formatPlaceholder).every(isInFindings)) {
    throw createReplyError('has a name, date or weight that is not in the findings');
  }
  return body;
}

function createReplyError(problem: string): ApiError {
  return new ApiError('modelFailed', `The model's reply ${problem}`);
}
