import { act, screen, waitFor } from '@testing-library/react-native';

import type { TestPhone } from './TestPhone';
import { enterText, openTab, pressButton, selectOption } from './userActions';

const DAY_MS = 86_400_000;
const MAX_SEARCH_DAY_COUNT = 28;

/** Starts on Welcome. */
export async function openSetupStep2(partnerName = '') {
  await pressButton('Start');
  await enterText('Her first name (optional)', partnerName);
  await pressButton('Continue');
}

export async function pickLastPeriodStart(phone: TestPhone, localDateTime: string) {
  await pressButton('Last period started');
  await phone.picker.selectValue(localDateTime);
}

/** Starts on Welcome, and enters 1 June 2026 as the last period start. */
export async function openSetupStep3(phone: TestPhone, partnerName = '') {
  await openSetupStep2(partnerName);
  await pickLastPeriodStart(phone, '2026-06-01T12:00');
  await pressButton('Continue');
}

/** Starts on Setup step 3. */
export async function finishSetup(consentLabel = 'No thanks') {
  await selectOption(consentLabel);
  await pressButton('Finish');
}

export async function openSetting(rowTitle: string) {
  await openTab('Settings');
  await pressButton(rowTitle);
}

export async function renamePartner(partnerName: string) {
  await openSetting('Name');
  await enterText('Her first name (optional)', partnerName);
  await pressButton('Save');
}

export async function deleteAllData() {
  await openSetting('Delete all data');
  await pressButton('Delete all data');
}

/** Starts on Favourites. */
export async function addFavourite(label: string, category = 'Other') {
  await pressButton('Add your own');
  await enterText('What does she like?', label);
  await selectOption(category);
  await pressButton('Save');
}

export async function openNewChat() {
  await openTab('Wingman');
  await pressButton('New chat');
}

/** Starts in a thread, and resolves without waiting for the reply. */
export async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

/** Returns the action that Today shows. */
export function getTipText(): string {
  return screen.getByTestId('tip-text').props.children;
}

/** Starts on Today, and moves the clock a day at a time until the tip contains `text`. */
export async function advanceToTipContaining(phone: TestPhone, text: string) {
  for (let dayCount = 0; !getTipText().includes(text); dayCount += 1) {
    if (dayCount === MAX_SEARCH_DAY_COUNT) {
      throw new Error(`No tip contained "${text}" in ${MAX_SEARCH_DAY_COUNT} days`);
    }
    await act(async () => phone.services.clock.advanceTime(DAY_MS));
  }
}

/** Starts on Today. */
export async function logPeriodStart(phone: TestPhone, date: string) {
  await pressButton('This isn’t right');
  await selectOption('Pick a date');
  await phone.picker.selectValue(`${date}T12:00`);
  await pressButton('Save');
}

export async function openSavedChat(title: string) {
  await openTab('Wingman');
  await pressButton(title);
}

export async function waitForReplyCount(replyCount: number) {
  await waitFor(() => expect(screen.queryAllByText('You could say')).toHaveLength(replyCount));
}
