import { request } from 'undici';

/**
 * A `fetch` for JSON requests on undici's request API, which needs much less CPU than Node's fetch.
 * It follows no redirect, so user text goes only to the configured host.
 */
export async function fetchBuffered(
  url: string | URL | Request,
  init?: RequestInit,
): Promise<Response> {
  const { body, headers, statusCode } = await request(String(url), {
    method: init?.method,
    headers: new Headers(init?.headers),
    body: init?.body as string,
    signal: init?.signal,
  });
  return new Response(await body.text(), {
    status: statusCode,
    headers: headers as Record<string, string>,
  });
}
