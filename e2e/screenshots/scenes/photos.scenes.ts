import {
  CITY_CENTER,
  createDailyHours,
  createOffer,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { drawPhoto } from '../drawPhoto';
import type { Scene } from '../scene';

/** Two venues have a photo, and the third keeps its artwork. */
function createPhotoScene(name: string, path: string): Scene {
  return {
    name,
    async prepare({ page, phone, apis }) {
      const venues = [
        { id: 'day', name: 'Café del Sol', photoUrl: await apis.serveImage(drawPhoto('day')) },
        { id: 'night', name: 'Café Luna', photoUrl: await apis.serveImage(drawPhoto('night')) },
        { id: 'no-photo', name: 'Café Brasilero' },
      ].map((details, index) =>
        createVenue({
          ...details,
          ...moveNorth(CITY_CENTER, 120 * (index + 1)),
          category: 'food',
          subcategory: 'cafe',
          buildingNumber: String(601 + index * 24),
          openingHours: createDailyHours('08:00', '23:00'),
        }),
      );
      const offers = venues.map(({ id }) =>
        createOffer({ id, venueId: id, title: 'Coffee and a medialuna for one price' }),
      );
      await phone.launch({ path, content: { venues, offers } });
      await page.locator('img[src$="/image.svg"]:visible').first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createPhotoScene('photo-venue-day', 'venues/day'),
  createPhotoScene('photo-venue-night', 'venues/night'),
  createPhotoScene('photo-explore', ''),
  createPhotoScene('photo-offer', 'offers/night'),
];
