import * as z from 'zod';

import { positiveIntegerSchema } from './parseEnvironment';

export const modelConfigSchema = z.object({
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_API_KEY: z.string(),
  MODEL_NAME: z.string(),
  MODEL_MAX_COMPLETION_TOKENS: positiveIntegerSchema.default(2000),
  MODEL_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).optional(),
});

export type ModelConfig = z.infer<typeof modelConfigSchema>;
