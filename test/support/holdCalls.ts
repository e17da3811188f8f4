import { act } from '@testing-library/react-native';

/** Delays the results of `service[methodName]` until the returned function is called. */
export function holdCalls<Name extends string>(
  service: Record<Name, (...args: never[]) => Promise<unknown>>,
  methodName: Name,
) {
  const callOriginal = service[methodName].bind(service);
  let resolveRelease: () => void;
  const release = new Promise<void>((resolve) => (resolveRelease = resolve));
  service[methodName] = (...args) => callOriginal(...args).finally(() => release);
  return async () => {
    await act(async () => resolveRelease());
  };
}
