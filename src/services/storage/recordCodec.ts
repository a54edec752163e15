// Converts a record to and from its stored text, `{ version, data }` as JSON.

import { z } from 'zod';
import type { RecordFormat } from './recordFormats';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.int().positive(),
  data: z.unknown().optional(),
});

export type DecodedRecord<Value> =
  { status: 'valid' | 'damaged'; value: Value } | { status: 'newerVersion' };

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeRecord<Value>(
  format: RecordFormat<Value>,
  text: string | null
): DecodedRecord<Value> {
  if (text === null) return { status: 'valid', value: format.defaultValue };
  const envelope = parseEnvelope(text);
  if (!envelope) return { status: 'damaged', value: format.defaultValue };
  if (envelope.version > FORMAT_VERSION) return { status: 'newerVersion' };

  const result = format.schema.safeParse(envelope.data);
  return result.success
    ? { status: 'valid', value: result.data }
    : { status: 'damaged', value: format.extractValidParts(envelope.data) };
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
