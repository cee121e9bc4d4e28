import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import type { SimulatorState } from '@rambla/preview/src/simulator/simulator';
import { App } from '@/App';
import { useStores } from '@/hooks/useAppContext';
import type { AppStores } from '@/stores/createAppStores';
import { createTestServices, type TestServiceOptions } from './createTestServices';

interface RenderAppOptions extends TestServiceOptions {
  /** The deep link that launches the app, without its scheme: `venues/venue-a`. */
  path?: string;
}

/** The tab navigator updates its state 32 ms after a transition. */
const FLUSH_DELAY_MS = 50;

/** Lets pending promises and short timers run. */
export function flushAsyncWork() {
  return act(() => new Promise<void>((resolve) => setTimeout(resolve, FLUSH_DELAY_MS)));
}

/** Renders the whole app, as the phone's entry point does, on a simulated phone. */
export async function renderApp({ path, ...options }: RenderAppOptions = {}) {
  const { services, simulator } = createTestServices(options);
  if (path) simulator.setState({ incomingLink: { url: `rambla://${path}` } });

  let stores!: AppStores;
  function StoresProbe() {
    stores = useStores();
    return null;
  }

  async function launchApp() {
    render(
      <App services={services}>
        <StoresProbe />
      </App>,
    );
    await flushAsyncWork();
    await flushAsyncWork();
  }

  async function updatePhone(changes: Partial<SimulatorState>) {
    await act(async () => simulator.setState(changes));
  }

  await launchApp();
  return {
    services,
    simulator,
    getStores: () => stores,
    updatePhone,
    openLink: (linkPath: string) => updatePhone({ incomingLink: { url: `rambla://${linkPath}` } }),
    /** Launches again with the same storage, from the last deep link. */
    async restart() {
      screen.unmount();
      await launchApp();
    },
  };
}

/** react-native-maps renders its children only after the native map reports that it is ready. */
export async function finishMapLoading() {
  const maps = await waitFor(() => screen.UNSAFE_getAllByType(MapView));
  for (const map of maps) {
    await act(async () => fireEvent(map.children[0] as never, 'mapReady'));
  }
}
