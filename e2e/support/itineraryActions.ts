import type { Itinerary } from '@rambla/core';
import type { AppWindow, Phone } from './Phone';

/** Stores `itineraries` on a launched phone, as the editor would. */
export async function storeItineraries(phone: Phone, itineraries: Itinerary[]): Promise<void> {
  await phone.page.evaluate(async (records) => {
    const account = (window as unknown as AppWindow).appContext.stores.account.getState();
    for (const itinerary of records) await account.saveItinerary(itinerary);
  }, itineraries);
}

/** Stores `itinerary` on a phone that shows the Itineraries screen, and opens it in the editor. */
export async function openItinerary(phone: Phone, itinerary: Itinerary): Promise<void> {
  await storeItineraries(phone, [itinerary]);
  const card = phone.page.getByTestId('itinerary-card');
  await card.filter({ hasText: itinerary.name }).click();
  await phone.page.getByTestId('itinerary-editor').waitFor();
}
