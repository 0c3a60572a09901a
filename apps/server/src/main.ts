import { Logger } from '@nestjs/common';

import { runCommand } from './common/run-command.ts';
import { ServerConfig } from './config/server-config.ts';
import { startServer } from './start-server.ts';

await runCommand(async () => {
  const application = await startServer(new ServerConfig(process.env));
  application.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  new Logger('Server').log({ msg: 'Listening', url: await application.getUrl() });
});
