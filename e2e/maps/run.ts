/** `npm run test:maps -- <directory> [Vitest arguments]` */
import { execa } from 'execa';

import { runCommand } from '../../apps/server/src/common/run-command.ts';
import { runWithReferenceData } from '../../dev/reference-data.ts';

const [referenceDirectory, ...vitestArguments] = process.argv.slice(2);

await runCommand(() =>
  runWithReferenceData(referenceDirectory, async () => {
    const { failed } = await execa('vitest', ['run', '--project', 'maps', ...vitestArguments], {
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
    });
    process.exitCode = Number(failed);
  }),
);
