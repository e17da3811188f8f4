import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

function subscribeListener() {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appLifecycle.onChange(listener);
  const [eventName, emitState] = AppState.addEventListener.mock.lastCall;
  return { listener, subscription, unsubscribe, eventName, emitState };
}

it('listens to the change event', () => {
  expect(subscribeListener().eventName).toBe('change');
});

it.each(['active', 'inactive', 'background'])('reports the %s state', (state) => {
  const { listener, emitState } = subscribeListener();
  emitState(state);
  expect(listener).toHaveBeenCalledWith(state);
});

it.each(['unknown', 'extension'])('ignores the %s state', (state) => {
  const { listener, emitState } = subscribeListener();
  emitState(state);
  expect(listener).not.toHaveBeenCalled();
});

it('removes its subscription on unsubscribe', () => {
  const { subscription, unsubscribe } = subscribeListener();
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
