import {
  coordinatesSchema,
  MAX_HUNT_STEP_COUNT,
  MAX_TRAIL_STOP_COUNT,
  type WalkingGraph,
} from '@rambla/core';
import { Router } from 'express';
import * as z from 'zod';
import { parseInput } from '../../http/parseInput';
import { measureWalk } from './walks.service';

const walkRequestSchema = z.object({
  points: z.array(coordinatesSchema).max(Math.max(MAX_TRAIL_STOP_COUNT, MAX_HUNT_STEP_COUNT)),
});

export function createWalkRouter(graph: WalkingGraph): Router {
  return Router().post('/walks', (request, response) => {
    response.json(measureWalk(graph, parseInput(walkRequestSchema, request.body).points));
  });
}
