import type { Point } from '@virage/contracts';
import { toCoordinate } from '@virage/geo';
import { createTranslator } from '@virage/i18n';
import type { Locator, Page } from 'playwright-core';

import { projectCoordinate, TILE_SIZE_PX } from '../../apps/server/src/tiles/tile-grid.ts';
import type { TemporaryServer } from '../../dev/temporary-server.ts';

/** The entrance website in one browser page. */
export class EditorSite {
  /** Uncaught exceptions, and errors that the site logged. */
  readonly consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    private readonly server: TemporaryServer,
    private readonly t = createTranslator('en'),
  ) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        this.consoleErrors.push(message.text());
    });
  }

  async openView({ lat, lng }: Point, zoom: number): Promise<void> {
    await this.page.goto(`${this.server.url}/editor/#map=${zoom}/${lat}/${lng}`);
    await this.page.getByRole('region', { name: this.t('editor.map.label') }).waitFor();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  waitForStatus(text: string | RegExp): Promise<void> {
    return this.page.getByRole('status').filter({ hasText: text }).waitFor();
  }

  /** Derives the position from the view in the page's URL. */
  async getPixelPosition(point: Point): Promise<[x: number, y: number]> {
    const [zoom, lat, lng] = new URL(this.page.url()).hash
      .replace('#map=', '')
      .split('/')
      .map(Number);
    const box = (await this.page.locator('canvas').boundingBox())!;
    const [centerX, centerY] = projectCoordinate([lat!, lng!]);
    const [x, y] = projectCoordinate(toCoordinate(point));
    const worldSizePx = TILE_SIZE_PX * 2 ** zoom!;
    return [
      box.x + box.width / 2 + (x - centerX) * worldSizePx,
      box.y + box.height / 2 + (y - centerY) * worldSizePx,
    ];
  }

  async clickMap(point: Point): Promise<void> {
    await this.page.mouse.click(...(await this.getPixelPosition(point)));
  }

  async signIn(email: string): Promise<void> {
    await this.getButton('Sign in').click();
    await this.submitField('Email', email);
    await this.waitForStatus(email);
    await this.submitField('Code', this.server.environment.mailServer.getSignInCode(email));
    await this.getButton('Sign out').waitFor();
  }

  async submitField(name: string, text: string): Promise<void> {
    const field = this.page.getByRole('textbox', { name, exact: true });
    await field.fill(text);
    await field.press('Enter');
  }
}
