import { chatResponseSchema, tipResponseSchema } from '@api/relayContract';
import { LANGUAGES } from '@i18n/languages';

import { FakeModelClient } from './FakeModelClient';
import { getModelSamples } from './modelSamples';

it.each(LANGUAGES)('has samples that satisfy the contract in %s', (language) => {
  const { defaultReply, topics, followUpReply, tips } = getModelSamples(language);
  const replies = [defaultReply, followUpReply, ...topics.map(({ reply }) => reply)];
  const tipResponses = Object.values(tips).flatMap((texts) => texts.map((text) => ({ text })));

  expect(chatResponseSchema.array().parse(replies)).toEqual(replies);
  expect(tipResponseSchema.array().parse(tipResponses)).toEqual(tipResponses);
});

it('uses English for a language without samples', () => {
  expect(getModelSamples('tlh')).toBe(getModelSamples('en'));
});

it.each([
  ["She said she's fine but went to bed", 'Sleep well'],
  ["She has cramps and I'm away for work", 'order you dinner'],
  ['We argued and I want to make up', 'sorry for my part'],
])('answers "%s" with its own sample', async (body, expectedText) => {
  const request = { language: 'en', messages: [{ role: 'user', body }] };

  const { sayLine } = await new FakeModelClient(0).generateReply(request);

  expect(sayLine).toContain(expectedText);
});

it('answers a follow-up with the follow-up sample of its language', async () => {
  const messages = ['user', 'assistant', 'user'].map((role) => ({ role, body: 'Und jetzt?' }));

  const { sayLine } = await new FakeModelClient(0).generateReply({ language: 'de', messages });

  expect(sayLine).toContain('Was täte dir gerade gut');
});

it('returns another tip for a repeated request', async () => {
  const client = new FakeModelClient(0);
  const request = { language: 'en', zone: 'green' };

  expect(await client.generateTip(request)).not.toEqual(await client.generateTip(request));
});
