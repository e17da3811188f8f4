import { APIError, OpenAI } from 'openai';
import type { ResponseFormatJSONSchema } from 'openai/resources/shared';
import type * as z from 'zod';

import {
  chatResponseSchema,
  tipResponseSchema,
  type ChatRequest,
  type ChatResponse,
  type TipRequest,
  type TipResponse,
} from '@api/relayContract';

import type { ModelConfig } from '../config/modelConfig';
import { RelayError } from '../RelayError';
import { fetchBuffered } from './fetchBuffered';
import type { ModelClient } from './ModelClient';
import { parseCompletion } from './parseCompletion';
import { CHAT_PROMPTS, TIP_PROMPTS } from './systemPrompts';

/** Declares each field of `schema` as a plain string: some providers reject length keywords. */
function createResponseFormat(name: string, schema: z.ZodObject): ResponseFormatJSONSchema {
  const fieldNames = Object.keys(schema.shape);
  return {
    type: 'json_schema',
    json_schema: {
      name,
      strict: true,
      schema: {
        type: 'object',
        properties: Object.fromEntries(fieldNames.map((field) => [field, { type: 'string' }])),
        required: fieldNames,
        additionalProperties: false,
      },
    },
  };
}

const CHAT_FORMAT = createResponseFormat('wingman_reply', chatResponseSchema);
const TIP_FORMAT = createResponseFormat('daily_tip', tipResponseSchema);

function convertSdkError(error: Error): RelayError {
  if (error.name === 'SyntaxError') {
    return new RelayError('invalid_model_reply', 'The model response is not valid JSON');
  }
  if (error instanceof APIError && error.code === 'content_filter') {
    return new RelayError('model_refused', "The provider's content filter refused the request");
  }
  return new RelayError('model_unavailable', 'The model request failed', {
    upstreamStatus: error instanceof APIError ? error.status : undefined,
  });
}

export class OpenAiModelClient implements ModelClient {
  private readonly client: OpenAI;

  constructor(private readonly config: ModelConfig) {
    this.client = new OpenAI({
      baseURL: config.MODEL_BASE_URL,
      apiKey: config.MODEL_API_KEY,
      // The app offers Retry, and a second attempt rarely fits the deadline.
      maxRetries: 0,
      // Overrides OPENAI_LOG, whose debug level prints request bodies.
      logLevel: 'off',
      fetch: fetchBuffered,
    });
  }

  async generateReply(request: ChatRequest, signal: AbortSignal): Promise<ChatResponse> {
    const { language, zone, cycleDay, favourites, messages } = request;
    const input = { zone, cycleDay, favourites, messages };
    const prompt = CHAT_PROMPTS[language];
    const completion = await this.requestCompletion(prompt, input, CHAT_FORMAT, signal);
    return parseCompletion(completion, chatResponseSchema);
  }

  async generateTip(request: TipRequest, signal: AbortSignal): Promise<TipResponse> {
    const { language, zone, cycleDay, favourites } = request;
    const input = { zone, cycleDay, favourites };
    const prompt = TIP_PROMPTS[language];
    const completion = await this.requestCompletion(prompt, input, TIP_FORMAT, signal);
    return parseCompletion(completion, tipResponseSchema);
  }

  /**
   * Sends `input` as one JSON user message. A client therefore cannot forge a turn of the model, and
   * providers that require alternating roles accept any conversation.
   */
  private async requestCompletion(
    systemPrompt: string,
    input: object,
    responseFormat: ResponseFormatJSONSchema,
    signal: AbortSignal,
  ): Promise<unknown> {
    try {
      return await this.client.chat.completions.create(
        {
          model: this.config.MODEL_NAME,
          messages: [
            { role: 'system', content: systemPrompt },
            { role: 'user', content: JSON.stringify(input) },
          ],
          response_format: responseFormat,
          max_completion_tokens: this.config.MODEL_MAX_COMPLETION_TOKENS,
          reasoning_effort: this.config.MODEL_REASONING_EFFORT,
        },
        { signal },
      );
    } catch (error) {
      throw convertSdkError(error as Error);
    }
  }
}
