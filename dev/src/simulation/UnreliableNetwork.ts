import type { SeededRandom } from './SeededRandom';
import { createErrorResponse, type SimulatedServer } from './SimulatedServer';

interface Packet {
  /** Orders packets independently of the order in which the phones' jittered timers fired. */
  sortKey: string;
  path: string;
  init: RequestInit;
  /** Set once the server has handled the request. */
  response?: Response;
  resolve(response: Response): void;
  reject(error: Error): void;
}

/** Holds each request and response until the simulation delivers or drops it, in any order. */
export class UnreliableNetwork {
  readonly faultCounts = { lostRequests: 0, lostResponses: 0, repeats: 0, serverErrors: 0 };

  private packets: Packet[] = [];
  private readonly handledPackets: Packet[] = [];

  constructor(
    private readonly server: SimulatedServer,
    private readonly random: SeededRandom,
  ) {}

  get hasPackets(): boolean {
    return this.packets.length > 0;
  }

  /** A request that timed out stays in the network, and can still reach the server. */
  createFetch(phoneIndex: number): typeof fetch {
    return (url, init = {}) => {
      const path = String(url);
      if (path.startsWith('/auth')) return this.server.handleRequest(path, init);
      return new Promise((resolve, reject) => {
        init.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        this.packets.push({ sortKey: `${phoneIndex}${path}`, path, init, resolve, reject });
      });
    };
  }

  /** Moves one request to the server, or one response to its phone. */
  async deliverPacket(): Promise<void> {
    const packet = this.takePacket();
    if (!packet) return;
    if (packet.response) return packet.resolve(packet.response);
    const response = await this.server.handleRequest(packet.path, packet.init);
    this.packets.push({ ...packet, response });
    this.handledPackets.push(packet);
  }

  dropPacket(): void {
    const packet = this.takePacket();
    if (!packet) return;
    this.faultCounts[packet.response ? 'lostResponses' : 'lostRequests']++;
    packet.reject(new TypeError('Network request failed'));
  }

  /** A proxy answers 503, before or after the server has handled the request. */
  failPacket(): void {
    const packet = this.takePacket();
    if (!packet) return;
    this.faultCounts.serverErrors++;
    packet.resolve(createErrorResponse(503, 'database_unavailable'));
  }

  async repeatEarlierRequest(): Promise<void> {
    const packet = this.random.pickItem(this.handledPackets);
    if (!packet) return;
    this.faultCounts.repeats++;
    await this.server.handleRequest(packet.path, packet.init);
  }

  private takePacket(): Packet | undefined {
    this.packets.sort((a, b) => a.sortKey.localeCompare(b.sortKey));
    const packet = this.random.pickItem(this.packets);
    this.packets = this.packets.filter((other) => other !== packet);
    return packet;
  }
}
