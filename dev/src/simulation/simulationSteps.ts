import type { SeededRandom } from './SeededRandom';
import type { SimulatedServer } from './SimulatedServer';
import type { SimulatedUser } from './SimulatedUser';
import type { UnreliableNetwork } from './UnreliableNetwork';
import { WRITE_FAULTS } from './VirtualPhone';

/** The first account gets most sign-ins, so that phones conflict; the second one detects leaks. */
export const ACCOUNT_EMAILS = ['a@example.com', 'b@example.com'] as const;

export interface StepContext {
  user: SimulatedUser;
  random: SeededRandom;
  network: UnreliableNetwork;
  server: SimulatedServer;
  /** Fires every request timeout and retry timer. */
  advanceTime(): void;
}

type Step = (context: StepContext) => unknown;

const editItinerary: Step = ({ user }) => {
  if (user.isEditorOpen) return;
  user.openEditor();
  return user.saveItinerary();
};

const toggleNetwork: Step = ({ user, random }) => user.phone.setOnline(random.getBoolean(60));

const returnToForeground: Step = ({ user }) => {
  user.phone.environment.setState({ isInForeground: false });
  user.phone.environment.setState({ isInForeground: true });
};

const injectWriteFault: Step = ({ user, random }) =>
  user.phone.scheduleWriteFault(
    random.pickItem(WRITE_FAULTS) ?? 'diskFull',
    random.getInteger(0, 2),
  );

/** Mostly as a guest, but sometimes straight from another session. */
const signIn: Step = ({ user, random }) => {
  if (user.phone.account.user && random.getBoolean(90)) return;
  user.signIn(ACCOUNT_EMAILS[random.getBoolean(80) ? 0 : 1]);
};

const WEIGHTED_STEPS: [weight: number, step: Step][] = [
  [16, ({ user }) => user.toggleFavourite()],
  [3, ({ user }) => user.solveHuntStep()],
  [16, editItinerary],
  [4, ({ user }) => user.openEditor()],
  [5, ({ user }) => user.saveItinerary()],
  [4, ({ user }) => user.deleteItinerary()],
  [12, signIn],
  [1, ({ user }) => user.signOut()],
  [1, ({ user, server }) => server.revokeToken(user.phone.token ?? '')],
  [8, toggleNetwork],
  [8, returnToForeground],
  [2, ({ user }) => user.phone.kill()],
  [4, injectWriteFault],
  [130, ({ network }) => network.deliverPacket()],
  [8, ({ network }) => network.dropPacket()],
  [2, ({ network }) => network.failPacket()],
  [4, ({ network }) => network.repeatEarlierRequest()],
  [3, ({ advanceTime }) => advanceTime()],
];

/** Each step appears as many times as its weight. */
export const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array<Step>(weight).fill(step));
