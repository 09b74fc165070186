import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { startLiveWorld } from './live-world';

// Jest's phone presets cannot load the server, so its world runs in this process of its own.
// `POST /utility/office/payBill` with a list of arguments calls that function of the world.

const world = await startLiveWorld();

const remote = createServer(async (request, response) => {
  try {
    const path = request.url.split('/').slice(1);
    const owner = path.slice(0, -1).reduce((object, name) => object[name], world);
    const result = await owner[path.at(-1)](...(await json(request)));
    response.end(JSON.stringify(result ?? null));
  } catch (error) {
    response.writeHead(500).end(error.stack);
  }
}).listen(0, '127.0.0.1', () => {
  process.send({ serverUrl: world.url, worldUrl: `http://127.0.0.1:${remote.address().port}` });
});

process.on('disconnect', () => world.stop().finally(() => process.exit()));
