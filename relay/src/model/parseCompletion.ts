import * as z from 'zod';

import { RelayError } from '../RelayError';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).optional(),
});

/** The SDK does not validate a response, and compatible endpoints vary. */
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** Returns the structured output of a chat completion, validated with `outputSchema`. */
export function parseCompletion<Output>(
  completion: unknown,
  outputSchema: z.ZodType<Output>,
): Output {
  const result = completionSchema.safeParse(completion);
  if (!result.success) {
    throw new RelayError('invalid_model_reply', 'The model response is not a chat completion');
  }
  const [{ finish_reason: finishReason, message }] = result.data.choices;
  if (message?.refusal || finishReason === 'content_filter') {
    throw new RelayError('model_refused', 'The model refused the request');
  }
  if (finishReason === 'length') {
    throw new RelayError('invalid_model_reply', 'The output exceeds MODEL_MAX_COMPLETION_TOKENS');
  }
  try {
    return outputSchema.parse(JSON.parse(message?.content ?? ''));
  } catch {
    throw new RelayError('invalid_model_reply', 'The output does not match the response schema');
  }
}
