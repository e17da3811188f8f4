const fetchFromNetwork = globalThis.fetch;

/** axios uses `fetch` under Jest. This one settles only when the whole body has arrived. */
const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (...args) => {
  const response = await fetchFromNetwork(...args);
  await response.clone().arrayBuffer();
  return response;
});

beforeEach(() => {
  fetchSpy.mockClear();
});

/** Resolves when every request that the current test has started has completed or failed. */
export async function waitForResponses() {
  await Promise.allSettled(fetchSpy.mock.results.map(({ value }) => value));
}
