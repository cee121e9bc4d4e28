import express from 'express';

/** For routes that need no session. */
export const parseSmallJsonBody = express.json({ limit: '16kb' });

/** Must be mounted after authentication: 1 MB of JSON can take 20 MB of heap once parsed. */
export const parseLargeJsonBody = express.json({ limit: '1mb' });
