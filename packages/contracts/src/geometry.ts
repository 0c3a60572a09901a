import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Degrees clockwise from true north. */
export const headingSchema = z.number().min(0).max(360);

export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

/** `[lat, lng]`. */
export const coordinateSchema = z.tuple([latitudeSchema, longitudeSchema]);
export type Coordinate = z.infer<typeof coordinateSchema>;

export const polylineSchema = z.array(coordinateSchema).min(2);
export type Polyline = Coordinate[];

export const boundingBoxSchema = z
  .object({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
  })
  .refine((box) => box.west <= box.east && box.south <= box.north, {
    message: 'expected west <= east and south <= north',
  });
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** A number in a query string. Unlike `z.coerce.number()`, it rejects an empty value. */
export const numberParameterSchema = z.string().trim().min(1).transform(Number).pipe(z.number());

/** The `lat` and `lng` parameters of a query string. */
export const pointQuerySchema = z.object({
  lat: numberParameterSchema.pipe(latitudeSchema),
  lng: numberParameterSchema.pipe(longitudeSchema),
});

/** The `bbox` parameter of a query string: `west,south,east,north`. */
export const boundingBoxParameterSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(
    z.tuple(
      [numberParameterSchema, numberParameterSchema, numberParameterSchema, numberParameterSchema],
      'expected four numbers: west,south,east,north',
    ),
  )
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .pipe(boundingBoxSchema);

export function formatBoundingBox({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].join(',');
}
