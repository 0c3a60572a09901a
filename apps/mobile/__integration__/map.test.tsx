import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/render-app.tsx';

test('opens on the Map, with three tabs', async () => {
  await renderApp();
  for (const name of ['Map', 'Chats', 'Menu'])
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
