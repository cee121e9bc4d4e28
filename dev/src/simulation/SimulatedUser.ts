import assert from 'node:assert/strict';
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Itinerary } from '@rambla/core';
import { Oracle, type VisibleRecords } from './Oracle';
import type { SeededRandom } from './SeededRandom';
import type { VirtualPhone } from './VirtualPhone';

const VENUE_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
const NO_RECORDS: VisibleRecords = {
  favourites: [],
  itineraries: [],
  progress: { trailProgress: [], huntProgress: [] },
};

interface Editor {
  openedVersion?: Itinerary;
  /** The oracle of the itinerary's owner, who may have signed out since. */
  oracle: Oracle;
}

export interface UserContext {
  random: SeededRandom;
  /** Returns a later instant on each call. */
  createInstant(): string;
  getAccountOracle(uid: string): Oracle;
}

/** Operates one phone, and tells the oracle of the current guest or account what happened. */
export class SimulatedUser {
  killCount = 0;

  private uid: string | undefined;
  private guestOracle = new Oracle();
  private guestRecords = NO_RECORDS;
  private editor: Editor | undefined;

  constructor(
    readonly phone: VirtualPhone,
    private readonly phoneIndex: number,
    private readonly context: UserContext,
  ) {}

  get isEditorOpen(): boolean {
    return this.editor !== undefined;
  }

  /** Passes through JSON, so that an undefined property equals an absent one. */
  getVisibleRecords(): VisibleRecords {
    const { favourites, itineraries, progress } = this.phone.account;
    return JSON.parse(JSON.stringify({ favourites, itineraries, progress }));
  }

  async toggleFavourite(): Promise<void> {
    const venueId = this.context.random.pickItem(VENUE_IDS) ?? '';
    const existing = this.phone.account.favourites.find((item) => item.venueId === venueId);
    const favourite = existing ?? { venueId, createdAt: this.context.createInstant() };
    await this.runWrite(
      this.phone.account.setFavourite(venueId, !existing, favourite.createdAt),
      () => this.getOracle().recordFavourite(this.phoneIndex, favourite, existing !== undefined),
    );
  }

  async solveHuntStep(): Promise<void> {
    const stepId = this.context.createInstant();
    const attempt = { huntId: 'hunt', attemptNumber: 1, startedAt: stepId };
    const huntProgress = [{ ...attempt, solvedStepIds: [stepId], hintedStepIds: [] }];
    await this.runWrite(this.phone.account.saveProgress({ huntProgress }), () =>
      this.getOracle().recordSolvedStep(stepId),
    );
  }

  /** The editor stays open during later steps, so pulls and sign-outs happen behind it. */
  openEditor(): void {
    if (this.editor) return;
    // All phones choose among the oldest itineraries, so that their edits collide.
    const openedVersion = this.context.random.pickItem(this.phone.account.itineraries.slice(-2));
    this.editor = openedVersion && { openedVersion, oracle: this.getOracle() };
  }

  /** Saves an edit of the open itinerary, or a new itinerary if none is open. */
  async saveItinerary(): Promise<void> {
    const { openedVersion, oracle } = this.closeEditor();
    const instant = this.context.createInstant();
    const itinerary = {
      ...(openedVersion ?? {
        id: this.context.random.createUuid(),
        name: 'Day',
        createdAt: instant,
      }),
      venueIds: [instant],
      updatedAt: instant,
    };
    await this.runWrite(this.phone.account.saveItinerary(itinerary, openedVersion), () => {
      oracle.recordSavedVersion(itinerary);
      if (openedVersion) oracle.recordReplacedVersion(openedVersion);
    });
  }

  async deleteItinerary(): Promise<void> {
    const { openedVersion, oracle } = this.closeEditor();
    if (!openedVersion) return;
    await this.runWrite(this.phone.account.deleteItinerary(openedVersion.id, openedVersion), () =>
      oracle.recordReplacedVersion(openedVersion),
    );
  }

  /** A failure is one of the injected faults. `checkPhone` finds out who is signed in. */
  signIn(email: string): void {
    this.phone.account.signInWithPassword({ email, password: 'password' }).catch(() => undefined);
  }

  signOut(): void {
    this.phone.account.signOut().catch(() => undefined);
  }

  /** Waits for the phone, launches it again if a fault killed it, and checks what it shows. */
  async checkPhone(): Promise<void> {
    await this.waitUntilIdle();
    const { user, pendingChangeCount } = this.phone.account;
    if (user?.uid !== this.uid) this.switchOwner(user?.uid);

    const records = this.getVisibleRecords();
    this.getOracle().assertNoForeignRecords(records);
    if (!user) {
      this.guestOracle.assertComplete(records);
      this.guestRecords = records;
    } else if (pendingChangeCount === 0) {
      this.getOracle().recordSynced(this.phoneIndex);
    }
  }

  private async waitUntilIdle(): Promise<void> {
    await flushPromises();
    while (!this.phone.isAlive || this.phone.account.loadStatus === 'failed') {
      this.killCount++;
      this.closeEditor();
      this.phone.restart();
      await flushPromises();
    }
  }

  private switchOwner(uid: string | undefined): void {
    this.uid = uid;
    if (!uid) return;
    if (this.editor?.oracle === this.guestOracle) this.editor.oracle = this.getOracle();
    this.getOracle().recordMerge(this.phoneIndex, this.guestRecords);
    this.guestOracle = new Oracle();
    this.guestRecords = NO_RECORDS;
  }

  private getOracle(): Oracle {
    return this.uid ? this.context.getAccountOracle(this.uid) : this.guestOracle;
  }

  private closeEditor(): Editor {
    const editor = this.editor ?? { oracle: this.getOracle() };
    this.editor = undefined;
    return editor;
  }

  /** A write counts if it resolves, or if the process is killed just after its commit. */
  private async runWrite(write: Promise<unknown>, recordWrite: () => void): Promise<void> {
    const recordsBefore = this.getVisibleRecords();
    let outcome = 'killed';
    write.then(
      () => (outcome = 'resolved'),
      () => (outcome = 'rejected'),
    );
    await this.waitUntilIdle();

    if (outcome === 'rejected') assert.deepEqual(this.getVisibleRecords(), recordsBefore);
    else if (outcome === 'resolved' || this.phone.lastFault === 'killAfterCommit') recordWrite();
  }
}
