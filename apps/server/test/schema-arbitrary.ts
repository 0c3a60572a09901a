import fc from 'fast-check';

const INVALID_VALUES = [
  null,
  true,
  -1,
  0,
  0.5,
  2 ** 53,
  1e308,
  '',
  ' ',
  'NaN',
  '%',
  "'",
  '"',
  '\\',
  '\0',
  '\ud800',
  '🚗',
  'x'.repeat(300),
  '-180,-90,180,90',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:00',
  [],
  [[]],
  {},
];
const invalidValueArbitrary = fc.oneof(
  fc.constantFrom(...INVALID_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
);

/**
 * Generates values for a JSON Schema. `arbitraryByName` supplies realistic values for named fields.
 * With `hasFaults`, about one value in eight, at any depth, is replaced with an arbitrary one.
 */
export function createSchemaArbitrary(rootSchema, arbitraryByName, hasFaults) {
  function createArbitrary(schema, name) {
    const valid = arbitraryByName[name] ?? createValidArbitrary(schema);
    return hasFaults
      ? fc.oneof({ weight: 7, arbitrary: valid }, { weight: 1, arbitrary: invalidValueArbitrary })
      : valid;
  }

  function createValidArbitrary(schema) {
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives)
      return fc.oneof(...alternatives.map((alternative) => createArbitrary(alternative)));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    const { minimum: min = -1e6, maximum: max = 1e6, minItems = 0, maxItems = 4 } = schema;
    switch (schema.type) {
      case 'object': {
        const properties = Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          createArbitrary(property, name),
        ]);
        return fc.record(Object.fromEntries(properties), {
          requiredKeys: schema.required ?? [],
          noNullPrototype: true,
        });
      }
      case 'array':
        return fc.array(createArbitrary(schema.items), {
          minLength: minItems,
          maxLength: Math.min(maxItems, minItems + 4),
        });
      case 'integer':
        return fc.integer({ min: Math.max(min, 0), max });
      case 'number':
        return fc.double({ min, max, noNaN: true });
      case 'boolean':
        return fc.boolean();
      default:
        if (schema.format === 'uuid') return fc.uuid();
        if (schema.format === 'date-time')
          return fc
            .integer({ min: -900, max: 900 })
            .map((offsetS) => new Date(Date.now() + offsetS * 1000).toISOString());
        return fc.string({ unit: 'grapheme', minLength: schema.minLength ?? 0, maxLength: 12 });
    }
  }

  return createArbitrary(rootSchema);
}
