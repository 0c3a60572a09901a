import { resolve } from 'node:path';

import { OperatorError } from '../common/operator-error.ts';
import { runCommand } from '../common/run-command.ts';
import { mapSettingsSchema, parseSettings } from '../config/server-config.ts';
import { runWithDatabase } from '../database/data-source.ts';
import { importMap } from '../map-import/import-map.ts';

await runCommand(async () => {
  const fileArguments = process.argv.slice(2);
  if (fileArguments.length === 0 || fileArguments.some((argument) => argument.startsWith('-'))) {
    throw new OperatorError('Usage: npm run map:import -- <file.osm.pbf or file.osm>...');
  }
  const { DATABASE_URL, MAP_DATA_DIRECTORY } = parseSettings(mapSettingsSchema, process.env);
  const formatElapsedTime = () => `${process.uptime().toFixed(1)} s`;

  const { dataset, counts } = await runWithDatabase(DATABASE_URL, (dataSource) =>
    importMap({
      dataSource,
      mapDataDirectory: MAP_DATA_DIRECTORY,
      // npm runs a script in the repository root, and passes the caller's directory as INIT_CWD.
      files: fileArguments.map((file) => resolve(process.env.INIT_CWD ?? '', file)),
      reportProgress: (message) => console.log(`${formatElapsedTime().padStart(9)}  ${message}`),
    }),
  );

  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    `\nImported dataset ${dataset.id} in ${formatElapsedTime()}, peak memory ${peakMemoryMb} MB:`,
  );
  for (const [label, count] of Object.entries(counts)) {
    console.log(`${count.toLocaleString('en').padStart(13)}  ${label}`);
  }
  console.log('Running servers switch to it by themselves.');
});
