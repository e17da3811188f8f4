import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, RefreshControl } from 'react-native';

type Name = string | RegExp;

/** Unlike `fireEventAsync.press`, it does not wait for a promise that the handler returns. */
async function pressElement(element: ReturnType<typeof screen.getByRole>) {
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name: Name, pressCount = 1) {
  const button = await screen.findByRole('button', { name, disabled: false });
  for (let index = 0; index < pressCount; index += 1) {
    await pressElement(button);
  }
}

/** Delivers both presses before React renders the result of the first. */
export async function doublePressButton(name: Name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function selectOption(name: Name) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function toggleSwitch(name: Name) {
  await pressElement(await screen.findByRole('switch', { name }));
}

export async function toggleCheckbox(name: Name) {
  await pressElement(await screen.findByRole('checkbox', { name }));
}

export async function openTab(name: string) {
  // React Navigation gives a tab the role 'button' on iOS.
  await pressElement(await screen.findByRole(/^(tab|button)$/, { name }));
}

export async function enterText(label: Name, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Resolves without waiting for the refresh to finish. */
export async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  await act(async () => {
    fireEvent(refreshControl, 'refresh');
  });
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
