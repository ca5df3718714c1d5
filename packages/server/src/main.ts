import { once } from 'node:events';
import { createApp } from './app';
import { drainServer } from './http/drainServer';
import { runProcess } from './process';

runProcess(async (dependencies) => {
  const server = createApp(dependencies).listen(dependencies.settings.PORT);
  await once(server, 'listening');
  dependencies.logger.info('Listening', { address: server.address() });
  return () => drainServer(server);
});
