import path from 'node:path';

// This file and dist/main.js are both one level below the server's directory.
const SERVER_DIRECTORY = path.join(import.meta.dirname, '..');

export const REPOSITORY_DIRECTORY = path.join(SERVER_DIRECTORY, '..');
export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
export const PORTAL_BUILD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'portals/admin/dist');
export const DEFAULT_CITY_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'cities/montevideo');

export function getWorkerPath(taskName: string): string {
  return path.join(SERVER_DIRECTORY, `dist/workers/${taskName}.js`);
}
