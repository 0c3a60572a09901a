import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getBoundingBoxAround } from '@virage/geo';

import { ApiError } from '../src/lib/api-error.ts';
import { createSignedInDevice, openMenuItem, USER } from '../test/account-fixtures.ts';
import { createIncident } from '../test/guidance-screen.ts';
import { renderApp } from '../test/render-app.tsx';
import { advanceTimers, CAR_POSITION, pressControl } from '../test/trip-fixtures.ts';

const AUTHOR = { id: 'user-2', nickname: 'road_rage', hiddenCount: 2, banCount: 1 };

async function renderWithRole(role) {
  const moderation = {
    flagTarget: jest.fn(async () => {}),
    performAction: jest.fn(async () => {}),
    getQueue: jest.fn(),
  };
  const app = await renderApp(
    createSignedInDevice({ user: { ...USER, role }, api: { moderation } }),
  );
  return { ...app, moderation };
}

async function openIncident({ socket }) {
  const viewport = {
    center: CAR_POSITION,
    zoom: 15,
    bounds: getBoundingBoxAround(CAR_POSITION, 900),
  };
  fireEvent(screen.getByTestId('map'), 'viewportChange', viewport);
  await advanceTimers(1000);
  const incident = createIncident(200);
  act(() => socket.emitEvent('incident:new', incident));
  await pressControl('Roadworks');
  return { kind: 'incident', id: incident.id };
}

test('a driver can flag an incident, but not hide it', async () => {
  const app = await renderWithRole('driver');
  const target = await openIncident(app);
  expect(screen.queryByText('Hide report')).toBeNull();
  await pressControl('Flag report');
  await screen.findByText('Thanks. A moderator will take a look.');
  expect(app.moderation.flagTarget).toHaveBeenCalledWith(target);
});

test('a moderator hides an incident where it is shown', async () => {
  const app = await renderWithRole('moderator');
  const target = await openIncident(app);
  await pressControl('Hide report');
  await screen.findByText('Report hidden');
  expect(app.moderation.performAction).toHaveBeenCalledWith({ type: 'hide', target });
});

test.each([
  ['open', false, { Hide: 'hide', Keep: 'restore' }, 'Still visible to drivers'],
  ['open', true, { 'Keep hidden': 'hide', Restore: 'restore' }, 'Hidden until you review it'],
  ['hidden', true, { Restore: 'restore' }, 'Hidden'],
  ['restored', false, { Hide: 'hide' }, 'Approved'],
])(
  'a case with status %s and hidden %s offers %j',
  async (status, hidden, typesByLabel, expectedText) => {
    const { moderation } = await renderWithRole('moderator');
    const target = { kind: 'message', id: '5' };
    const message = { text: 'Learn to drive', hidden, createdAt: USER.createdAt };
    moderation.getQueue.mockResolvedValue({
      cases: [
        {
          ...target,
          status,
          flagCount: 1,
          author: AUTHOR,
          message,
          channelName: 'Rennes',
          precedingMessages: [],
        },
      ],
      entranceEdits: [],
    });
    await openMenuItem('Moderation');
    await screen.findByText(expectedText);
    const labels = screen
      .getAllByText(/^(Hide|Keep|Keep hidden|Restore)$/)
      .map(({ props }) => props.children);
    expect(labels).toEqual(Object.keys(typesByLabel));
    for (const [label, type] of Object.entries(typesByLabel)) {
      await pressControl(label);
      await advanceTimers(100);
      expect(moderation.performAction).toHaveBeenLastCalledWith({ type, target });
    }
  },
);

test('after a retry, a moderator reverts one entrance edit, and all of its author’s', async () => {
  const { moderation } = await renderWithRole('moderator');
  const edit = {
    id: '7',
    action: 'label',
    before: { ...CAR_POSITION, label: '1' },
    after: { ...CAR_POSITION, label: 'Spam' },
    author: AUTHOR,
    createdAt: USER.createdAt,
  };
  moderation.getQueue
    .mockRejectedValueOnce(new ApiError('NO_CONNECTION'))
    .mockResolvedValue({ cases: [], entranceEdits: [edit] });
  await openMenuItem('Moderation');
  await pressControl('Retry');
  await screen.findByText('Nothing to review');

  await pressControl('Edits', 'tab');
  await screen.findByText('Label: 1 → Spam');
  expect(screen.getByText('Hidden before: 2 · Bans: 1')).toBeOnTheScreen();
  await pressControl('Revert');
  await screen.findByText('Edit reverted');
  await pressControl('Revert all by this author');
  await pressControl('Revert all');
  await screen.findByText('All edits reverted');
  expect(moderation.performAction.mock.calls).toEqual([
    [{ type: 'revert_edit', editId: '7' }],
    [{ type: 'revert_all', userId: AUTHOR.id }],
  ]);
});
