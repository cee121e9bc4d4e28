import express from 'express';

export const parseJsonBody = express.json({ limit: '1mb' });
