import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { createAppStores, startAppStores } from '../createAppStores';

it("reads the user's records only after the content cache", async () => {
  const { services } = createTestServices();
  let finishCacheRead;
  jest
    .spyOn(services.contentStorage, 'readCollection')
    .mockReturnValue(new Promise((resolve) => (finishCacheRead = () => resolve([]))));
  const stores = createAppStores(services);
  const stopStores = startAppStores(stores);
  await new Promise((resolve) => setTimeout(resolve));
  expect(stores.account.getState().loadStatus).toBe('loading');

  finishCacheRead();

  await waitFor(() => expect(stores.account.getState().loadStatus).toBe('ready'));
  stopStores();
});
