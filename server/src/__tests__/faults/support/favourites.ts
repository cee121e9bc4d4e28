import type { AccountData, Session } from '@rambla/core';
import { createFavouriteChange } from '../../support/accountFixtures';
import type { TestApi } from '../../support/TestApi';

export function addFavourite(api: TestApi, session: Session, change = createFavouriteChange('a')) {
  return api.sendRequestAs(session, 'put', '/me/favourites', { changes: [change] });
}

export async function listFavouriteIds(api: TestApi, session: Session): Promise<string[]> {
  const response = await api.sendRequestAs(session, 'get', '/me').expect(200);
  return (response.body as AccountData).favourites.map(({ venueId }) => venueId).sort();
}
