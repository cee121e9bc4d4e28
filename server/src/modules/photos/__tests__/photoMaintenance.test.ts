import { createVenue } from '@rambla/dev/src/testing/contentFixtures';
import { addDays } from 'date-fns/addDays';
import { beforeEach, describe, expect, it } from 'vitest';
import { PUBLIC_URL, setUpAdminApi } from '../../admin/__tests__/adminApi';
import { findPhoto, getPhotoUrl, insertPhoto, purgeUnusedPhotos } from '../photos.repository';
import { updatePhotoUrls } from '../updatePhotoUrls';

const PHOTO_ID = 'a'.repeat(64);
const NEW_PUBLIC_URL = 'https://new.example.com';
const newPhotoUrl = getPhotoUrl(NEW_PUBLIC_URL, PHOTO_ID);

const api = setUpAdminApi();
const venue = createVenue({ photoUrl: getPhotoUrl(PUBLIC_URL, PHOTO_ID) });

const uploadPhoto = () => insertPhoto(api.getPool(), PHOTO_ID, Buffer.from('image'));
beforeEach(uploadPhoto);

describe('purgeUnusedPhotos', () => {
  async function isPhotoKeptAfter(dayCount: number) {
    await purgeUnusedPhotos(api.getPool(), addDays(new Date(), dayCount));
    return (await findPhoto(api.getPool(), PHOTO_ID)) !== undefined;
  }

  it('deletes an old upload that was never saved', async () => {
    await api.saveRecord('venues', { ...venue, photoUrl: undefined }).expect(200);

    expect(await isPhotoKeptAfter(8)).toBe(false);
  });

  it('keeps a recent upload, which an open form may hold', async () => {
    expect(await isPhotoKeptAfter(6)).toBe(true);
  });

  it('keeps an old photo that was uploaded again', async () => {
    await api.getPool().query(`UPDATE photos SET created_at = '2020-01-01'`);
    await uploadPhoto();

    expect(await isPhotoKeptAfter(0)).toBe(true);
  });

  it('keeps the photo of a venue', async () => {
    await api.saveRecord('venues', venue);

    expect(await isPhotoKeptAfter(8)).toBe(true);
  });

  it('keeps the photo of a deleted venue', async () => {
    await api.saveRecord('venues', venue);
    await api.deleteRecord('venues', venue.id).expect(200);

    expect(await isPhotoKeptAfter(8)).toBe(true);
  });

  it('keeps a photo that only the history refers to', async () => {
    await api.saveRecord('venues', venue);
    await api
      .saveRecord('venues', { ...venue, photoUrl: undefined }, { baseRevision: 1 })
      .expect(200);

    expect(await isPhotoKeptAfter(8)).toBe(true);
  });
});

describe('updatePhotoUrls', () => {
  it('sends a phone the venue with only its photo’s URL changed', async () => {
    await api.saveRecord('venues', venue);
    const { cursor, venues } = await api.readDeliveredContent();

    await updatePhotoUrls(api.getPool(), NEW_PUBLIC_URL);

    const { body } = await api.get(`/content?since=${cursor}`);
    expect(body.venues).toEqual([{ ...venues[0], photoUrl: newPhotoUrl }]);
  });

  it('writes no version while the address is the same', async () => {
    await api.saveRecord('venues', venue);
    const { cursor } = await api.readDeliveredContent();

    await updatePhotoUrls(api.getPool(), PUBLIC_URL);

    expect((await api.readDeliveredContent()).cursor).toBe(cursor);
  });

  it('leaves a link to a photo of another deployment', async () => {
    const photoUrl = getPhotoUrl('https://other.example.com', 'b'.repeat(64));
    await api.saveRecord('venues', { ...venue, photoUrl });

    await updatePhotoUrls(api.getPool(), NEW_PUBLIC_URL);

    expect((await api.readDeliveredContent()).venues).toMatchObject([{ photoUrl }]);
  });

  it('updates a venue that is restored afterwards', async () => {
    await api.saveRecord('venues', venue);
    await api.deleteRecord('venues', venue.id);

    await updatePhotoUrls(api.getPool(), NEW_PUBLIC_URL);

    await api.post('/history/restore').send({ kind: 'venues', id: venue.id });
    expect((await api.readDeliveredContent()).venues).toMatchObject([{ photoUrl: newPhotoUrl }]);
  });

  it('leaves the history, and its offer to restore a venue, as it was', async () => {
    await api.saveRecord('venues', venue);
    await api.deleteRecord('venues', venue.id);
    const { body } = await api.get('/history');

    await updatePhotoUrls(api.getPool(), NEW_PUBLIC_URL);

    await api.get('/history').expect(200, body);
  });
});
