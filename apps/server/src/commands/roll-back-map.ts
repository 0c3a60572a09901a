import { runCommand } from '../common/run-command.ts';
import { mapSettingsSchema, parseSettings } from '../config/server-config.ts';
import { runWithDatabase } from '../database/data-source.ts';
import { rollBackMap } from '../map-import/import-map.ts';

await runCommand(async () => {
  const { DATABASE_URL, MAP_DATA_DIRECTORY } = parseSettings(mapSettingsSchema, process.env);
  const dataset = await runWithDatabase(DATABASE_URL, (dataSource) =>
    rollBackMap({ dataSource, mapDataDirectory: MAP_DATA_DIRECTORY }),
  );
  console.log(`Returned to dataset ${dataset.id}. Running servers switch to it by themselves.`);
});
