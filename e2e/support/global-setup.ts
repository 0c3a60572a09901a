import { buildServer } from '../../dev/server-process.ts';
import { buildPreview } from './preview-build.ts';

export async function setup(): Promise<void> {
  await Promise.all([buildServer(), buildPreview()]);
}
