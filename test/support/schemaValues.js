import fc from 'fast-check';
import { z } from 'zod';

const createNestedArray = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

export const MALFORMED_VALUES = ['a\0b', 'a\ud800', '', 'not-an-id', 1e308, -(2 ** 53), null, createNestedArray(100)];

// Metacharacters of LIKE, regular expressions, array literals and i18next, and text that normalizes to nothing.
const SPECIAL_TEXTS = ['%_\\', '([*+', '{"\'}', '{{count}}$t(x)', '__proto__', '\u0301\u200d', 'ㄱㅏ', '👨‍👩‍👧'];

const textArbitrary = fc.oneof(
  fc.constantFrom(...SPECIAL_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme', minLength: 20, maxLength: 100, size: 'max' }),
);

const timestampArbitrary = fc.oneof(
  fc.constantFrom('0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'),
  fc.date({ min: new Date('2000'), max: new Date('2100'), noInvalidDate: true }).map((date) => date.toISOString()),
);

const STRING_FORMATS = {
  uuid: fc.uuid(),
  'date-time': timestampArbitrary,
  date: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
};

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

const ARBITRARY_FACTORIES = {
  null: () => fc.constant(null),
  boolean: () => fc.boolean(),
  string: ({ format }) => STRING_FORMATS[format] ?? textArbitrary,
  integer: ({ minimum: min, maximum: max }) => fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max })),
  number: ({ minimum: min = -Number.MAX_VALUE, maximum: max = Number.MAX_VALUE }) =>
    fc.oneof(fc.constantFrom(min, max, Number.MIN_VALUE), fc.double({ min, max, noNaN: true })),
  array: ({ items, minItems, maxItems }) =>
    fc.array(createArbitrary(items), { minLength: minItems, maxLength: maxItems }),
  object: ({ properties, required = [], propertyNames, additionalProperties }) =>
    propertyNames
      ? fc.dictionary(createArbitrary(propertyNames), createArbitrary(additionalProperties))
      : fc.record(mapValues(properties, createArbitrary), { requiredKeys: required }),
};

export const toJsonSchema = (zodSchema) => z.toJSONSchema(zodSchema, { io: 'input' });

export const getVariants = (jsonSchema) => jsonSchema.anyOf ?? jsonSchema.oneOf;

/** Returns a fast-check arbitrary of values with the types and ranges of `jsonSchema`, biased to boundary values. */
export function createArbitrary(jsonSchema) {
  const variants = getVariants(jsonSchema);
  if (variants) return fc.oneof(...variants.map(createArbitrary));
  if (jsonSchema.enum) return fc.constantFrom(...jsonSchema.enum);
  if ('const' in jsonSchema) return fc.constant(jsonSchema.const);
  return ARBITRARY_FACTORIES[jsonSchema.type](jsonSchema);
}
