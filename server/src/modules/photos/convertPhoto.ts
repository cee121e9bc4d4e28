import sharp from 'sharp';
import { HttpError } from '../../http/HttpError';

const MAX_EDGE_PIXELS = 1600;
const MAX_INPUT_MEGAPIXELS = 120;
const INPUT_FORMATS = ['jpeg', 'png', 'webp'];

function createUnreadableError(): HttpError {
  return new HttpError(400, 'invalid_photo', 'That file isn’t a JPEG, PNG or WebP photo.');
}

/** sharp omits all metadata, the GPS position included, unless it is asked to keep it. */
async function encodePhoto(upload: Buffer): Promise<Buffer> {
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

/** Returns `upload` as an upright, resized WebP image without metadata. */
export async function convertPhoto(upload: unknown): Promise<Buffer> {
  if (!Buffer.isBuffer(upload)) throw createUnreadableError();
  return encodePhoto(upload).catch((error: unknown) => {
    throw error instanceof HttpError ? error : createUnreadableError();
  });
}
