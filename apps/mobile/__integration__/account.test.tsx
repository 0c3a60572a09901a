import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { ApiError } from '../src/lib/api-error.ts';
import {
  createSignedInDevice,
  fillField,
  openMenuItem,
  openTab,
  USER,
} from '../test/account-fixtures.ts';
import { createFakeDependencies } from '../test/fake-dependencies.ts';
import { renderApp } from '../test/render-app.tsx';
import { pressControl } from '../test/trip-fixtures.ts';

const refuseOnce = (code, result) =>
  jest.fn(async () => result).mockRejectedValueOnce(new ApiError(code));

test('sign-in explains each refusal, asks for a nickname, and stores the token securely', async () => {
  const account = {
    requestCode: refuseOnce('NO_CONNECTION'),
    verifyCode: refuseOnce('CODE_INVALID', {
      token: 'secret',
      user: { ...USER, nickname: 'driver_1', hasChosenNickname: false },
    }),
    updateAccount: refuseOnce('NICKNAME_TAKEN', USER),
  };
  const { storageEntries, socket } = await renderApp(createFakeDependencies({ api: { account } }));
  await openMenuItem('Sign in');
  await fillField('Email', 'driver');
  await pressControl('Send code');
  await screen.findByText('Enter an address like name@example.com');
  await fillField('Email', ' Driver@Example.COM ');
  await pressControl('Send code');
  await screen.findByText('No connection');
  await pressControl('Send code');

  await fillField('Code', '000000');
  await screen.findByText('That code is wrong or has expired');
  await fillField('Code', ' 123 456 ');
  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('');
  expect(account.verifyCode).toHaveBeenLastCalledWith({ email: USER.email, code: '123456' });

  await fillField('Nickname', USER.nickname);
  await pressControl('Save nickname');
  await screen.findByText('That nickname is taken');
  await pressControl('Save nickname');
  await screen.findByRole('heading', { name: USER.nickname });
  expect([...storageEntries].filter(([, value]) => value.includes('secret'))).toEqual([
    ['token', 'secret'],
  ]);
  expect(socket.handshakeTokens).toEqual([undefined, 'secret']);
});

test('both back buttons return from the code to the typed address', async () => {
  const account = { requestCode: async () => {} };
  const { pressBack } = await renderApp(createFakeDependencies({ api: { account } }));
  await openMenuItem('Sign in');
  await fillField('Email', USER.email);
  for (const goBack of [() => act(async () => void pressBack()), () => pressControl('Back')]) {
    await pressControl('Send code');
    await screen.findByLabelText('Code');
    await goBack();
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(USER.email);
  }
});

test('stays signed in without a server, renews the token in use, and asks again once it is refused', async () => {
  const refreshSession = refuseOnce('NO_CONNECTION', { token: 'renewed', user: USER });
  const { isInForeground, storageEntries } = await renderApp(
    createSignedInDevice({ api: { account: { refreshSession } } }),
  );
  await openTab('Menu');
  await screen.findByText("Can't sync right now");
  expect(storageEntries.get('token')).toBe('stored-token');

  await act(async () => isInForeground.setValue(true));
  expect(storageEntries.get('token')).toBe('renewed');

  refreshSession.mockRejectedValue(new ApiError('UNAUTHORIZED'));
  await act(async () => isInForeground.setValue(true));
  await screen.findByText('Sign in again to keep syncing');
  expect(storageEntries.has('token')).toBe(false);
});

test('retries a failed sync by itself', async () => {
  const exchangeChanges = jest.fn().mockRejectedValue(new ApiError('SERVICE_UNAVAILABLE'));
  const { runtime, clock } = await renderApp(
    createSignedInDevice({ api: { account: { exchangeChanges } } }),
  );
  await openTab('Menu');
  act(() => runtime.services.history.recordSearch('fuel'));
  await act(async () => clock.advanceTime(1000));
  await screen.findByText('1 change waiting to sync');
  exchangeChanges.mockResolvedValue({ cursor: 1, isSnapshot: false, records: [], itemCount: 1 });
  await act(async () => clock.advanceTime(40_000));
  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

test('sign-out asks before it loses unsynced changes', async () => {
  const { runtime, storageEntries } = await renderApp(createSignedInDevice());
  act(() => runtime.services.history.recordSearch('private'));
  await openMenuItem('Account');
  await pressControl(/^Sign out/);
  await screen.findByText('Sign out and lose changes?');
  expect(storageEntries.get('search-history')).toContain('private');
  await pressControl('Sign out anyway');
  await screen.findByLabelText('Email');
  expect([...storageEntries.values()].join()).not.toMatch(/private|stored-token|driver@/);
});
