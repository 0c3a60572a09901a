import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDependencies } from './fake-dependencies.ts';
import { pressControl } from './trip-fixtures.ts';

export const USER = {
  id: 'user-1',
  email: 'driver@example.com',
  nickname: 'driver_three',
  hasChosenNickname: true,
  role: 'driver',
  createdAt: '2026-06-01T10:00:00.000Z',
};

const toStoredEntry = (data) => JSON.stringify({ version: 1, data });

/** A simulated phone that starts with a stored session. */
export function createSignedInDevice({ user = USER, ...options } = {}) {
  const storageEntries = new Map([
    ['user', toStoredEntry(user)],
    ['token', 'stored-token'],
  ]);
  return createFakeDependencies({ storageEntries, ...options });
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function openMenuItem(title) {
  await openTab('Menu');
  await pressControl(new RegExp(`^${title}`));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
