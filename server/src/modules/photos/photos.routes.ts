import { createHash } from 'node:crypto';
import { MAX_PHOTO_MEGABYTES } from '@rambla/core';
import express, { Router } from 'express';
import type { Pool } from '../../database/pool';
import type { Tasks } from '../../tasks/tasks.types';
import { findPhoto, getPhotoUrl, insertPhoto } from './photos.repository';

const PHOTO_ID_PATTERN = /^[0-9a-f]{64}$/;

export function createPhotoUploadRouter(pool: Pool, tasks: Tasks, publicUrl: string): Router {
  const parseUpload = express.raw({ limit: `${MAX_PHOTO_MEGABYTES}mb` });
  return Router().post('/photos', parseUpload, async (request, response) => {
    const image = await tasks.convertPhoto(request.body);
    const id = createHash('sha256').update(image).digest('hex');
    await insertPhoto(pool, id, image);
    response.status(201).json({ url: getPhotoUrl(publicUrl, id) });
  });
}

/** Public: phones load the photos without a session. */
export function createPhotoRouter(pool: Pool): Router {
  return Router().get('/photos/:id.webp', async ({ params: { id } }, response, next) => {
    const image = PHOTO_ID_PATTERN.test(id) && (await findPhoto(pool, id));
    if (!image) return next();
    response.type('webp').set({
      'Cache-Control': 'public, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'Access-Control-Allow-Origin': '*',
      ETag: `"${id}"`,
    });
    response.send(image);
  });
}
