// The trial format that the replay reads: one ride at one alert distance.
// docs/alarm.md describes it.

import { z } from 'zod';
import { ALERT_RADII_M } from '../../src/domain/destination';

/** A longer duration is far more likely to be in milliseconds than a ride. */
const MAX_DURATION_S = 48 * 3600;
const ROW_FIELDS = ['timeS', 'lat', 'lon', 'accuracyM', 'ageS'];

// A row's values have no range here, because rejecting an invalid fix is the
// job of the services under test.
const rowSchema = z.tuple(
  [
    z.int().nonnegative(),
    z.number(),
    z.number(),
    z.number(),
    z.number().optional(),
  ],
  'Expected [timeS, lat, lon, accuracyM] with an optional ageS'
);

const rowsSchema = z.array(rowSchema).superRefine((rows, context) => {
  rows.forEach(([timeS], index) => {
    const previousTimeS = rows[index - 1]?.[0] ?? -Infinity;
    if (timeS > previousTimeS) return;
    context.addIssue({
      code: 'custom',
      path: [index, 0],
      message: `Expected a value above ${previousTimeS}, received ${timeS}`,
    });
  });
});

// Strict, so that a misspelt balancedFixes cannot silently change the result.
const trialSchema = z.strictObject({
  id: z.string().min(1),
  destination: z.object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  }),
  radiusM: z.literal(ALERT_RADII_M),
  durationS: z.number().nonnegative().max(MAX_DURATION_S),
  fixes: rowsSchema,
  balancedFixes: rowsSchema.optional(),
});

export type FixRow = z.infer<typeof rowSchema>;
export type Trial = z.infer<typeof trialSchema>;

/** Throws an error that names the first invalid field of `data`. */
export function parseTrial(data: unknown): Trial {
  const result = trialSchema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${formatFieldPath(issue?.path ?? [])}: ${issue?.message}`);
}

/** Formats `['fixes', 3, 1]` as `fixes[3].lat`. */
function formatFieldPath([field = 'trial', ...keys]: PropertyKey[]): string {
  const [rowIndex, columnIndex] = keys;
  if (typeof rowIndex !== 'number') return [field, ...keys].join('.');
  const rowPath = `${String(field)}[${rowIndex}]`;
  return typeof columnIndex === 'number'
    ? `${rowPath}.${ROW_FIELDS[columnIndex]}`
    : rowPath;
}
