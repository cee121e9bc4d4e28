import * as z from 'zod';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema).min(2);
const ringsSchema = z.array(z.array(positionSchema).min(4)).min(1);

export const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
]);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
  ...areaGeometrySchema.options,
]);
