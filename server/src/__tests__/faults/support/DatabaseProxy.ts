import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A TCP proxy on loopback in front of PostgreSQL, with which a test interrupts the database. */
export class DatabaseProxy {
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private readonly sockets = new Set<Socket>();
  private isAccepting = true;

  constructor(private readonly databaseUrl: string) {}

  /** Returns the URL of the database through the proxy. */
  async startListening(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.server.address() as AddressInfo;
    const separator = this.databaseUrl.includes('?') ? '&' : '?';
    return `${this.databaseUrl}${separator}host=127.0.0.1&port=${port}`;
  }

  /** Resets every connection, and each new one until `endOutage`, as a crashed server does. */
  startOutage(): void {
    this.isAccepting = false;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage(): void {
    this.isAccepting = true;
  }

  /** Leaves the open connections unanswered, as a host that lost power does. New ones work. */
  stallConnections(): void {
    for (const socket of this.sockets) socket.unpipe();
  }

  async stopListening(): Promise<void> {
    this.startOutage();
    await once(this.server.close(), 'close');
  }

  private forwardConnection(socket: Socket): void {
    if (!this.isAccepting) return void socket.destroy();

    const { host, port } = new pg.Client(this.databaseUrl);
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    this.sockets.add(socket);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
