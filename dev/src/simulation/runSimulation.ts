import assert from 'node:assert/strict';
import { install as installFakeTimers } from '@sinonjs/fake-timers';
import { MAX_RETRY_DELAY_MS } from '@/services/sync/syncScheduler';
import { Oracle } from './Oracle';
import { SeededRandom } from './SeededRandom';
import { SimulatedServer } from './SimulatedServer';
import { SimulatedUser } from './SimulatedUser';
import { ACCOUNT_EMAILS, STEPS } from './simulationSteps';
import { UnreliableNetwork } from './UnreliableNetwork';
import { VirtualPhone } from './VirtualPhone';

export const PHONE_COUNT = 3;
export const STEP_COUNT = 400;

export type SimulationCounts = UnreliableNetwork['faultCounts'] & {
  kills: number;
  conflictCopies: number;
};

class Simulation {
  private readonly random: SeededRandom;
  private readonly server = new SimulatedServer();
  private readonly network: UnreliableNetwork;
  private readonly users: SimulatedUser[];
  private readonly oracles = new Map<string, Oracle>();
  private timeMs = Date.UTC(2026, 0, 1);
  private conflictCopyCount = 0;

  constructor(
    seed: number,
    private readonly advanceTime: () => void,
  ) {
    this.random = new SeededRandom(seed);
    this.network = new UnreliableNetwork(this.server, this.random);
    this.users = Array.from({ length: PHONE_COUNT }, (_, index) => this.createUser(index));
  }

  async runSteps(): Promise<SimulationCounts> {
    const { random, network, server, advanceTime } = this;
    await this.checkPhones();
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      const user = random.pickItem(this.users);
      assert.ok(user);
      await random.pickItem(STEPS)?.({ user, random, network, server, advanceTime });
      await this.checkPhones();
    }

    for (const { phone } of this.users) {
      phone.cancelWriteFault();
      phone.setOnline(true);
    }
    for (const email of ACCOUNT_EMAILS) await this.assertConvergence(email);

    const kills = this.users.reduce((sum, user) => sum + user.killCount, 0);
    return { ...network.faultCounts, kills, conflictCopies: this.conflictCopyCount };
  }

  private createUser(phoneIndex: number): SimulatedUser {
    const phone = new VirtualPhone({
      apiBaseUrl: '',
      fetch: this.network.createFetch(phoneIndex),
      createUuid: () => this.random.createUuid(),
      getNow: () => new Date(this.timeMs),
    });
    return new SimulatedUser(phone, phoneIndex, {
      random: this.random,
      createInstant: () => new Date((this.timeMs += 1000)).toISOString(),
      getAccountOracle: (uid) => this.getOracle(uid),
    });
  }

  private getOracle(uid: string): Oracle {
    const oracle = this.oracles.get(uid) ?? new Oracle();
    this.oracles.set(uid, oracle);
    return oracle;
  }

  private async checkPhones(): Promise<void> {
    await Promise.all(this.users.map((user) => user.checkPhone()));
  }

  private async deliverAllPackets(): Promise<void> {
    await this.checkPhones();
    while (this.network.hasPackets) {
      await this.network.deliverPacket();
      await this.checkPhones();
    }
  }

  /** Signs every phone in to `email`, and syncs twice over a reliable network. */
  private async assertConvergence(email: string): Promise<void> {
    await this.deliverAllPackets();
    this.users.forEach((user) => user.signIn(email));
    await this.deliverAllPackets();
    this.users.forEach(({ phone }) => void phone.account.syncNow());
    await this.deliverAllPackets();

    const { favourites, itineraries, ...progress } =
      await this.server.accountService.getRecords(email);
    this.getOracle(email).assertComplete({ favourites, itineraries, progress });
    this.conflictCopyCount += itineraries.filter(({ name }) => name.endsWith('(copy)')).length;

    for (const user of this.users) {
      assert.equal(user.phone.account.pendingChangeCount, 0);
      assert.deepEqual(user.getVisibleRecords(), this.users[0]?.getVisibleRecords());
      assert.equal(user.getVisibleRecords().favourites.length, favourites.length);
      this.getOracle(email).assertComplete(user.getVisibleRecords());
    }
  }
}

/** Rejects if a record is lost, duplicated, resurrected or shown to another user. */
export async function runSimulation(seed: number): Promise<SimulationCounts> {
  const clock = installFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  try {
    return await new Simulation(seed, () => clock.tick(MAX_RETRY_DELAY_MS)).runSteps();
  } catch (cause) {
    throw new Error(`The simulation failed with seed ${seed}: ${String(cause)}`, { cause });
  } finally {
    clock.uninstall();
  }
}
