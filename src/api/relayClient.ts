import axios, { AxiosError } from 'axios';
import * as z from 'zod';

import type { FailureCause } from '@domain/chat';

import {
  type ChatRequest,
  type ChatResponse,
  chatResponseSchema,
  RELAY_PATHS,
  type ReportRequest,
  type TipRequest,
  type TipResponse,
  tipResponseSchema,
} from './relayContract';

export type RelayResult<Data> = { ok: true; data: Data } | { ok: false; cause: FailureCause };

/** Methods never reject: a failure is a result with its cause. */
export interface RelayClient {
  requestReply(request: ChatRequest, signal: AbortSignal): Promise<RelayResult<ChatResponse>>;
  requestTip(request: TipRequest, signal: AbortSignal): Promise<RelayResult<TipResponse>>;
  sendReport(request: ReportRequest, signal: AbortSignal): Promise<RelayResult<unknown>>;
}

interface RelayClientOptions {
  relayUrl: string;
  purchaseProof: string | null;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

const FAILURE_CAUSE_BY_STATUS: Record<number, FailureCause> = {
  401: 'unauthorized',
  422: 'refused',
  504: 'timeout',
};

function classifyError(error: unknown, hasTimeoutElapsed: boolean): FailureCause {
  if (!axios.isAxiosError(error)) {
    return 'invalidReply';
  }
  if (error.response === undefined) {
    // Android reports its timeout as a general network error.
    return error.code === AxiosError.ETIMEDOUT || hasTimeoutElapsed ? 'timeout' : 'unreachable';
  }
  const { status, data } = error.response;
  const isBusy = status === 429 || (status >= 500 && data?.code !== 'invalid_model_reply');
  return FAILURE_CAUSE_BY_STATUS[status] ?? (isBusy ? 'busy' : 'invalidReply');
}

export function createRelayClient({
  relayUrl,
  purchaseProof,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: RelayClientOptions): RelayClient {
  const httpClient = axios.create({
    baseURL: relayUrl,
    timeout: timeoutMs,
    // React Native keeps cookies by default, and one from a proxy would outlive "Delete all data".
    withCredentials: false,
    transitional: { clarifyTimeoutError: true },
    headers: purchaseProof === null ? {} : { Authorization: `Bearer ${purchaseProof}` },
  });

  async function postJson<Data>(
    path: string,
    body: object,
    responseSchema: z.ZodType<Data>,
    signal: AbortSignal,
  ): Promise<RelayResult<Data>> {
    const startMs = Date.now();
    try {
      const response = await httpClient.post(path, body, { signal });
      return { ok: true, data: responseSchema.parse(response.data) };
    } catch (error) {
      return { ok: false, cause: classifyError(error, Date.now() - startMs >= timeoutMs) };
    }
  }

  return {
    requestReply: (body, signal) => postJson(RELAY_PATHS.chat, body, chatResponseSchema, signal),
    requestTip: (body, signal) => postJson(RELAY_PATHS.tip, body, tipResponseSchema, signal),
    sendReport: (body, signal) => postJson(RELAY_PATHS.report, body, z.unknown(), signal),
  };
}
