// The stored format of the four records. docs/privacy.md describes it.

import { z } from 'zod';
import { ALERT_RADII_M } from '../../domain/destination';
import { PLACE_KINDS, type Place } from '../../domain/places';
import type { RecentStop } from '../../domain/recentStops';
import {
  DEFAULT_SETTINGS,
  THEME_SETTINGS,
  TONE_IDS,
  type Settings,
} from '../../domain/settings';
import { TRACKING_MODES } from '../../domain/trackingMode';
import {
  ALARM_REASONS,
  createTrip,
  END_REASONS,
  TRIP_STATES,
  type ActiveTrip,
} from '../../domain/trip';

export type RecordName = 'places' | 'recentStops' | 'activeTrip' | 'settings';

export interface RecordFormat<Value> {
  name: RecordName;
  defaultValue: Value;
  schema: z.ZodType<Value>;
  /** Returns the valid parts of `data`, which has failed `schema`. */
  extractValidParts(data: unknown): Value;
}

const timestampSchema = z.iso.datetime();
const radiusSchema = z.literal(ALERT_RADII_M);
const pointSchema = z.object({
  id: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
const destinationSchema = pointSchema.extend({
  label: z.string().nullable(),
  radiusM: radiusSchema,
});

/** Returns `defaults` with each field of `data` that satisfies `schema`. */
function applyValidFields<Value>(
  schema: z.ZodType<Value>,
  defaults: Value,
  data: unknown
): Value {
  return Object.entries(data ?? {}).reduce(
    (value, [field, fieldValue]) =>
      schema.safeParse({ ...value, [field]: fieldValue }).data ?? value,
    defaults
  );
}

function createListFormat<Entry>(
  name: RecordName,
  entrySchema: z.ZodType<Entry>
): RecordFormat<Entry[]> {
  return {
    name,
    defaultValue: [],
    schema: z.array(entrySchema),
    extractValidParts: data =>
      Array.isArray(data)
        ? data.flatMap(entry => entrySchema.safeParse(entry).data ?? [])
        : [],
  };
}

export const PLACES_FORMAT = createListFormat<Place>(
  'places',
  pointSchema.extend({
    name: z.string().min(1),
    kind: z.enum(PLACE_KINDS),
    defaultRadiusM: radiusSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
);

export const RECENT_STOPS_FORMAT = createListFormat<RecentStop>(
  'recentStops',
  destinationSchema.extend({ usedAt: timestampSchema })
);

const tripSchema = destinationSchema.extend({
  state: z.enum(TRIP_STATES),
  startedAt: timestampSchema,
  lastFixAt: timestampSchema.nullable(),
  lastDistanceM: z.number().nonnegative().nullable(),
  lastAccuracyM: z.number().nonnegative().nullable(),
  trackingMode: z.enum(TRACKING_MODES),
  alarmReason: z.enum(ALARM_REASONS).nullable(),
  endReason: z.enum(END_REASONS).nullable(),
});
/** The fields without which a trip cannot be resumed. */
const essentialTripSchema = pointSchema.extend({
  radiusM: radiusSchema,
  state: z.enum(TRIP_STATES),
});

function extractValidTrip(data: unknown): ActiveTrip | null {
  const essentials = essentialTripSchema.safeParse(data).data;
  if (!essentials) return null;
  const newTrip = createTrip(
    essentials.id,
    { ...essentials, label: null },
    Date.now()
  );
  return applyValidFields(tripSchema, newTrip, data);
}

export const ACTIVE_TRIP_FORMAT: RecordFormat<ActiveTrip | null> = {
  name: 'activeTrip',
  defaultValue: null,
  schema: tripSchema.nullable(),
  extractValidParts: extractValidTrip,
};

const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS),
  toneId: z.enum(TONE_IDS),
  vibrate: z.boolean(),
  backupAlarmEnabled: z.boolean(),
  defaultRadiusM: radiusSchema,
  lastRadiusM: radiusSchema,
});

export const SETTINGS_FORMAT: RecordFormat<Settings> = {
  name: 'settings',
  defaultValue: DEFAULT_SETTINGS,
  schema: settingsSchema,
  extractValidParts: data =>
    applyValidFields(settingsSchema, DEFAULT_SETTINGS, data),
};
