import { setTimeout } from 'node:timers/promises';

import type { ChatRequest, ChatResponse, TipRequest, TipResponse } from '@api/relayContract';

import type { ModelClient } from '../relay/src/model/ModelClient';
import { getModelSamples } from './modelSamples';

/** Answers with sample text after `delayMs`. */
export class FakeModelClient implements ModelClient {
  private tipCount = 0;

  constructor(private readonly delayMs: number) {}

  /** Selects the reply by a keyword of the last message. */
  async generateReply(
    { language, messages }: ChatRequest,
    signal: AbortSignal,
  ): Promise<ChatResponse> {
    await setTimeout(this.delayMs, undefined, { signal });
    const { defaultReply, topics, followUpReply } = getModelSamples(language);
    const body = messages.at(-1)!.body.toLowerCase();
    const topic = topics.find(({ keywords }) => keywords.some((keyword) => body.includes(keyword)));
    const isFollowUp = messages.some(({ role }) => role === 'assistant');
    return topic?.reply ?? (isFollowUp ? followUpReply : defaultReply);
  }

  /** Rotates through the zone's tips, so that pull to refresh shows a change. */
  async generateTip({ language, zone }: TipRequest, signal: AbortSignal): Promise<TipResponse> {
    await setTimeout(this.delayMs, undefined, { signal });
    const tips = getModelSamples(language).tips[zone];
    const text = tips[this.tipCount % tips.length]!;
    this.tipCount += 1;
    return { text };
  }
}
