import type { ChatRequest, ChatResponse, TipRequest, TipResponse } from '@api/relayContract';

/** Both methods resolve to a response that satisfies the contract, and stop when `signal` aborts. */
export interface ModelClient {
  generateReply(request: ChatRequest, signal: AbortSignal): Promise<ChatResponse>;
  generateTip(request: TipRequest, signal: AbortSignal): Promise<TipResponse>;
}
