import { createHash } from 'node:crypto';
import type { Queryable } from '../../database/pool';
import { HttpError } from '../../http/HttpError';
import { insertPhoto } from './photos.repository';

const MAX_EDGE_PIXELS = 1600;
const MAX_INPUT_MEGAPIXELS = 120;
const INPUT_FORMATS = ['jpeg', 'png', 'webp'];

function createUnreadableError(): HttpError {
  return new HttpError(400, 'invalid_photo', 'That file isn’t a JPEG, PNG or WebP photo.');
}

/** sharp omits all metadata, the GPS position included, unless it is asked to keep it. */
async function convertPhoto(upload: Buffer): Promise<Buffer> {
  // Loaded here, so that the worker's other tasks don't hold it in memory.
  const { default: sharp } = await import('sharp');
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata();
  if (!INPUT_FORMATS.includes(format)) throw createUnreadableError();
  if (width * height > MAX_INPUT_MEGAPIXELS * 1e6) {
    const message = `Use a photo of at most ${MAX_INPUT_MEGAPIXELS} megapixels.`;
    throw new HttpError(400, 'invalid_photo', message);
  }
  return image
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

/** Stores `upload` as an upright, resized WebP image without metadata, and returns its id. */
export async function storePhoto(database: Queryable, upload: unknown): Promise<string> {
  if (!Buffer.isBuffer(upload)) throw createUnreadableError();
  const image = await convertPhoto(upload).catch((error: unknown) => {
    throw error instanceof HttpError ? error : createUnreadableError();
  });
  const id = createHash('sha256').update(image).digest('hex');
  await insertPhoto(database, id, image);
  return id;
}
