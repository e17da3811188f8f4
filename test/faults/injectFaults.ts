export const INJECTED_ERROR = new Error('Injected failure');

/** Makes the next call of `methodName` reject without any effect. */
export function failNextCall(service, methodName: string) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(INJECTED_ERROR);
}

/** Runs the next call of `methodName` at once, but withholds its result until the release. */
export function holdNextCall(service, methodName: string) {
  const method = service[methodName].bind(service);
  let releaseCall;
  const release = new Promise((resolve) => {
    releaseCall = resolve;
  });
  jest.spyOn(service, methodName).mockImplementationOnce(async (...args) => {
    const result = await method(...args);
    await release;
    return result;
  });
  return releaseCall;
}
