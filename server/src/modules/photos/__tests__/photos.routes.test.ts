import { MAX_PHOTO_MEGABYTES } from '@rambla/core';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { PUBLIC_URL, setUpAdminApi } from '../../admin/__tests__/adminApi';

const api = setUpAdminApi();

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } }).jpeg();
}

function uploadPhoto(file: Buffer) {
  return api.post('/photos').type('application/octet-stream').send(file);
}

async function uploadAndDownload(file: Buffer) {
  const { body } = await uploadPhoto(file).expect(201);
  return api.get(body.url.replace(PUBLIC_URL, '')).expect(200);
}

async function readStoredMetadata(image: sharp.Sharp) {
  const { body } = await uploadAndDownload(await image.toBuffer());
  return sharp(body).metadata();
}

it('shrinks a large photo to 1600 pixels', async () => {
  expect(await readStoredMetadata(createImage(4000, 3000))).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

it('applies the orientation that the camera recorded', async () => {
  const image = createImage(40, 30).withMetadata({ orientation: 6 });
  expect(await readStoredMetadata(image)).toMatchObject({ width: 30, height: 40 });
});

it('strips the GPS position', async () => {
  const image = createImage(40, 30).withExif({ IFD3: { GPSLatitude: '34/1 54/1 0/1' } });
  expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();
  expect((await readStoredMetadata(image)).exif).toBeUndefined();
});

it('serves a photo as cacheable and loadable from another origin', async () => {
  const { headers } = await uploadAndDownload(await createImage(40, 30).toBuffer());
  expect(headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

it('gives the same photo the same URL', async () => {
  const file = await createImage(40, 30).toBuffer();
  expect((await uploadPhoto(file)).body).toEqual((await uploadPhoto(file).expect(201)).body);
});

it.each([
  ['text', 'not a photo'],
  ['an empty file', ''],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('refuses %s', async (_description, text) => {
  const { body } = await uploadPhoto(Buffer.from(text)).expect(400);
  expect(body.error.code).toBe('invalid_photo');
});

it('refuses a truncated photo', async () => {
  const file = await createImage(800, 600).toBuffer();
  await uploadPhoto(file.subarray(0, file.length / 2)).expect(400);
});

it('refuses a file over the size limit', async () => {
  await uploadPhoto(Buffer.alloc(MAX_PHOTO_MEGABYTES * 1024 * 1024 + 1)).expect(413);
});

it.each(['0'.repeat(64), '%00'])('answers 404 for the unknown id %s', async (id) => {
  await api.get(`/photos/${id}.webp`).expect(404);
});
