import type { City } from '@rambla/core';
import { Router } from 'express';
import type { Pool } from '../../database/pool';
import { createPhotoUploadRouter } from '../photos/photos.routes';

export interface AdminDependencies {
  pool: Pool;
  city: City;
  cityDirectory: string;
  publicUrl: string;
}

export function createAdminRouter({ pool, publicUrl }: AdminDependencies): Router {
  return Router().use(createPhotoUploadRouter(pool, publicUrl));
}
