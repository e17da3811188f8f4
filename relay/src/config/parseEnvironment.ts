import * as z from 'zod';

/** The message has one line for each invalid variable. It never contains a value. */
export class ConfigError extends Error {}

export const positiveIntegerSchema = z.string().pipe(z.coerce.number<string>().int().positive());

export const commaSeparatedListSchema = z
  .string()
  .transform((list) => list.split(',').map((item) => item.trim()));

/** Validates `environment`, in which an empty variable counts as unset. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new ConfigError(lines.join('\n'));
  }
  return result.data;
}
