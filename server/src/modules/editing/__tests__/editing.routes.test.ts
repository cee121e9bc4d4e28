import { getDistanceMeters } from '@rambla/core';
import {
  CITY_CENTER,
  createOffer,
  createVenue,
  moveNorth,
} from '@rambla/dev/src/testing/contentFixtures';
import { describe, expect, it } from 'vitest';
import { TEST_EDITOR } from '../../../__tests__/support/createRouterApp';
import { setUpAdminApi } from '../../admin/__tests__/adminApi';
import { writeRecord } from '../../content/writeContent';

const api = setUpAdminApi();
const venue = createVenue();
const stops = [0, 400].map((meters) => ({
  id: `stop-${meters}`,
  name: 'Stop',
  text: '',
  ...moveNorth(CITY_CENTER, meters),
}));
const trail = { id: 'trail-a', title: 'Trail A', theme: 'art', description: '', stops };
const emptyStep = {
  id: 'step-a',
  clue: '',
  hint: '',
  question: '',
  choices: ['', ''],
  targetLat: CITY_CENTER.lat,
  targetLng: CITY_CENTER.lng,
};
const incompleteHunt = { id: 'hunt-a', title: 'Hunt A', steps: [emptyStep] };

describe('venues', () => {
  it('records the signed-in editor as the author', async () => {
    const { body } = await api.saveRecord('venues', venue);
    expect(body).toMatchObject({ revision: 1, updatedBy: TEST_EDITOR.email });
  });

  it('validates a venue that is sent as a draft', async () => {
    await api.saveRecord('venues', { ...venue, name: '' }, { isDraft: true }).expect(400);
  });

  it.each([
    ['lat', { lat: venue.lng, lng: venue.lat }],
    ['websiteUrl', { websiteUrl: 'ftp://example.com' }],
    ['statusOverride', { statusOverride: 'closedToday' }],
  ])('names the field %s for %o', async (field, changes) => {
    const { body } = await api.saveRecord('venues', { ...venue, ...changes }).expect(400);
    expect(body.error.field).toBe(field);
  });

  it('accepts exactly one of two simultaneous edits to one revision', async () => {
    await api.saveRecord('venues', venue);
    const responses = await Promise.all(
      ['B', 'C'].map((name) => api.saveRecord('venues', { ...venue, name }, { baseRevision: 1 })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses to delete a venue that changed since it was read', async () => {
    await api.saveRecord('venues', venue);
    await api.saveRecord('venues', { ...venue, name: 'B' }, { baseRevision: 1 });
    await api.deleteRecord('venues', venue.id, 1).expect(409);
  });

  it('lists only the authors after the given revision', async () => {
    for (const [baseRevision, author] of ['a', 'b', 'c', 'b'].entries()) {
      const data = { ...venue, name: `Name ${baseRevision}` };
      await writeRecord(api.getPool(), author, {
        action: 'save',
        kind: 'venues',
        id: venue.id,
        baseRevision,
        data,
      });
    }
    await api.get(`/venues/${venue.id}/authors?afterRevision=1`).expect(['b', 'c']);
  });

  it.each([
    ['/venues/unknown', 404],
    ['/venues/%00', 400],
    ['/venues/venue-a/authors?afterRevision=1e30', 400],
  ])('answers GET %s with %i', async (path, status) => {
    await api.get(path).expect(status);
  });
});

describe('offers', () => {
  it('keeps a draft from phones', async () => {
    await api.saveRecord('offers', createOffer(), { isDraft: true }).expect(200);
    expect((await api.readDeliveredContent()).offers).toEqual([]);
  });

  it('refuses to publish an offer of a deleted venue', async () => {
    await api.saveRecord('venues', venue);
    await api.deleteRecord('venues', venue.id);
    const { body } = await api.saveRecord('offers', createOffer()).expect(400);
    expect(body.error.field).toBe('venueId');
  });

  it('lists an offer with the name of its venue', async () => {
    await api.saveRecord('venues', venue);
    await api.saveRecord('offers', createOffer());
    expect((await api.get('/offers')).body).toMatchObject([{ venueName: venue.name }]);
  });
});

describe('trails', () => {
  it('computes the length on the walking graph, whatever length is sent', async () => {
    const { body } = await api.saveRecord('trails', { ...trail, lengthMeters: 1 });
    const straightMeters = getDistanceMeters(stops[0]!, stops[1]!);
    expect(body.data.lengthMeters).toBeGreaterThan(straightMeters + 10);
    expect(body.data.lengthMeters).toBeLessThan(straightMeters * 2);
  });

  it('numbers the stops in the order in which they are sent', async () => {
    await api.saveRecord('trails', { ...trail, stops: stops.toReversed() });
    expect((await api.readDeliveredContent()).trails[0]?.stops).toMatchObject([
      { id: 'stop-400', order: 1 },
      { id: 'stop-0', order: 2 },
    ]);
  });

  it('refuses two stops with one id', async () => {
    await api.saveRecord('trails', { ...trail, stops: [stops[0], stops[0]] }).expect(400);
  });

  it('counts the stops whose venue is deleted', async () => {
    await api.saveRecord('venues', venue);
    await api.saveRecord('trails', {
      ...trail,
      stops: [{ ...stops[0], venueId: venue.id }, stops[1]],
    });
    await api.deleteRecord('venues', venue.id);
    expect((await api.get('/trails')).body).toMatchObject([{ missingVenueCount: 1 }]);
  });
});

describe('hunts', () => {
  it('stores an incomplete draft and keeps it from phones', async () => {
    await api.saveRecord('hunts', incompleteHunt, { isDraft: true }).expect(200);
    expect((await api.readDeliveredContent()).hunts).toEqual([]);
  });

  it('refuses to publish an incomplete hunt', async () => {
    const { body } = await api.saveRecord('hunts', incompleteHunt).expect(400);
    expect(body.error.field).toBe('steps.0.clue');
  });

  it('refuses to publish a question with two equal answers', async () => {
    const texts = { clue: 'Clue', hint: 'Hint', question: 'Question' };
    const steps = [{ ...emptyStep, ...texts, choices: ['Grey', 'Blue', 'Grey '], correctIndex: 0 }];
    const { body } = await api.saveRecord('hunts', { ...incompleteHunt, steps }).expect(400);
    expect(body.error.field).toBe('steps.0.choices.2');
  });

  it('applies the length limits to a draft', async () => {
    const steps = [{ ...emptyStep, clue: 'x'.repeat(1001) }];
    await api.saveRecord('hunts', { ...incompleteHunt, steps }, { isDraft: true }).expect(400);
  });
});
