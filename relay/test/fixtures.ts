export const TIP_REQUEST = { language: 'en', zone: 'pms', cycleDay: 26, favourites: ['hot tea'] };

export const CHAT_REQUEST = {
  ...TIP_REQUEST,
  installId: '3f2b8c1e-7a4d-4e9b-8c55-0d6f1a2b3c4d',
  messages: [{ role: 'user', body: "She said she's fine but went to bed" }],
};

export const CHAT_RESPONSE = { approach: 'Let her rest.', sayLine: 'Sleep well.' };

export const TIP_RESPONSE = { text: 'Make her a hot tea.' };

/** Returns a chat completion whose content is `output` as JSON. */
export function createCompletion(output: unknown, choiceOverrides = {}) {
  const message = { role: 'assistant', content: JSON.stringify(output), refusal: null };
  return {
    id: 'chatcmpl-test',
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: 'stop', message, ...choiceOverrides }],
  };
}
