import { act, renderHook } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { createAppStores } from '@/stores/createAppStores';
import { AppContext } from '../useAppContext';
import { PUSH_MESSAGE_DURATION_MS, usePushMessage } from '../usePushMessage';

function renderPushMessage() {
  const { services, simulator } = createTestServices();
  const context = { services, stores: createAppStores(services) };
  const { result } = renderHook(usePushMessage, {
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });
  return {
    getTitle: () => result.current.message?.title,
    sendMessage: (title: string) =>
      act(() => simulator.setState({ pushMessage: { title, body: '' } })),
  };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('usePushMessage', () => {
  it('dismisses a message after its timeout', () => {
    const { getTitle, sendMessage } = renderPushMessage();
    sendMessage('First');
    advanceTime(PUSH_MESSAGE_DURATION_MS - 1);
    expect(getTitle()).toBe('First');

    advanceTime(1);

    expect(getTitle()).toBeUndefined();
  });

  it('restarts the timeout for a newer message', () => {
    const { getTitle, sendMessage } = renderPushMessage();
    sendMessage('First');
    advanceTime(PUSH_MESSAGE_DURATION_MS - 1);

    sendMessage('Second');
    advanceTime(PUSH_MESSAGE_DURATION_MS - 1);

    expect(getTitle()).toBe('Second');
  });
});
