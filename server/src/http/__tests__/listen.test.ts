import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { closeServer, getPort, startListening } from '../listen';

const OPTIONS = { port: 0, host: '127.0.0.1', settingName: 'PORT' };

describe('startListening', () => {
  it('reports a port that is in use', async () => {
    const server = await startListening(OPTIONS);
    const port = getPort(server);

    await expect(startListening({ ...OPTIONS, port })).rejects.toThrow(
      `Port ${port} is already in use. Set PORT to another port.`,
    );
    await closeServer(server);
  });
});

describe('closeServer', () => {
  it('lets a request in progress finish', async () => {
    const server = await startListening(OPTIONS);
    const pendingResponse = fetch(`http://127.0.0.1:${getPort(server)}`);
    const [, serverResponse] = await once(server, 'request');

    const closing = closeServer(server);
    serverResponse.end('finished');
    await closing;

    expect(await (await pendingResponse).text()).toBe('finished');
  });

  it('ends a request that outlasts the timeout', async () => {
    const server = await startListening(OPTIONS);
    const outcome = fetch(`http://127.0.0.1:${getPort(server)}`).catch(() => 'aborted');
    await once(server, 'request');

    await closeServer(server, 1);

    expect(await outcome).toBe('aborted');
  });
});
