import fc from 'fast-check';

import type {JsonSchema} from './routeSchemas';

export const recordIdArbitrary = fc.constantFrom(
  ...'$branch $warehouse $emptyWarehouse $category $product $variant $requester $unusedId'.split(
    ' ',
  ),
);

const encodeCursor = (keys: unknown) => Buffer.from(JSON.stringify(keys)).toString('base64url');
const cursorKeyArbitrary = fc.constantFrom(
  0,
  -1,
  2 ** 31,
  2 ** 53,
  1.5,
  null,
  'a',
  '\0',
  '\uD800',
  '0000-01-01T00:00:00.000Z',
  '2027-02-30T00:00:00.000Z',
  '2027-03-10T12:00:00.000Z',
  '00000000-0000-0000-0000-000000000000',
);

const numberArbitrary = fc.oneof(
  fc.integer({min: 0, max: 60}),
  fc.constantFrom(
    0,
    1,
    100,
    1_000_000,
    -1_000_000,
    '0.01',
    '47,90',
    '٤٧',
    '0.000001',
    '9999999999.99',
  ),
);

const textArbitrary = fc.oneof(
  fc.string({minLength: 1}),
  fc.string({unit: 'binary', minLength: 1}),
  fc.constantFrom(
    ...[
      'S',
      'm',
      'Size',
      '%',
      '_',
      '\\',
      "'",
      '"',
      '{a,b}',
      'NULL',
      '__proto__',
      'constructor',
      'toString',
    ],
    ...['#1', '2147483648', '99999999999999999999', '\u0301', '\u200B', 'a\r\nb'],
    // Unicode normalization and case mapping make these longer.
    ...['ﷺ'.repeat(200), 'İ'.repeat(200)],
  ),
  fc.string({
    unit: fc.integer({min: 0x3300, max: 0x3357}).map(code => String.fromCodePoint(code)),
    minLength: 200,
    maxLength: 200,
  }),
);

const FORMAT_ARBITRARIES = {
  uuid: recordIdArbitrary,
  email: fc.constantFrom('$unusedEmail', '$ownerEmail', "o'brien+till@example.com"),
  date: fc.constantFrom('1970-01-01', '2027-03-10', '2028-02-29', '2999-12-31', '0000-01-01'),
  'date-time': fc.constantFrom(
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59.999999-23:59',
    '2027-03-10T15:00:00+03:00',
  ),
};

const FIELD_ARBITRARIES = {
  cursor: fc.array(cursorKeyArbitrary, {minLength: 1, maxLength: 4}).map(encodeCursor),
  currency: fc.constantFrom('GBP', 'eur', 'XXX'),
  timeZone: fc.constantFrom('Asia/Kolkata', 'Pacific/Kiritimati', 'EST', 'Etc/GMT+12', '+03:00'),
};

/** undefined removes the field. */
const mutationArbitrary = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '\0',
    '\uD800',
    true,
    [],
    {},
    [null],
    [[]],
    'x'.repeat(2001),
  ),
  fc.constantFrom(-1, 0.001, 1e21, 1e-7, 2 ** 31, 2 ** 53, 1e308, 'NaN', '1e400', '1,250', '-0'),
  // An object that overrides toString cannot be written to a query string.
  fc.jsonValue({maxDepth: 2}).filter(value => !JSON.stringify(value).includes('"toString":')),
  recordIdArbitrary,
  textArbitrary,
);

function buildLeafArbitrary(schema: JsonSchema) {
  const types = [schema.type].flat();
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (types.includes('boolean')) {
    return fc.boolean();
  }
  if (types.includes('number') || types.includes('integer')) {
    return numberArbitrary;
  }
  return types.includes('string')
    ? (FORMAT_ARBITRARIES[schema.format] ?? textArbitrary)
    : fc.constant(null);
}

/** A field keeps its value in example with odds of exampleWeight to 1. */
function buildValidArbitrary(schema: JsonSchema, example, exampleWeight: number, fieldName = '') {
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, property]) => {
      const arbitrary = buildValidArbitrary(property, example?.[key], exampleWeight, key);
      const isPresent = schema.required?.includes(key) || example?.[key] !== undefined;
      return [
        key,
        isPresent
          ? arbitrary
          : fc.oneof({arbitrary: fc.constant(undefined), weight: exampleWeight}, arbitrary),
      ];
    });
    return fc.record(Object.fromEntries(fields));
  }
  if (schema.items) {
    const item = buildValidArbitrary(schema.items, example?.[0], exampleWeight);
    return fc.oneof(
      fc.constant(example ?? []),
      {arbitrary: fc.tuple(item), weight: 2},
      fc.array(item, {maxLength: 3}),
    );
  }
  const arbitrary =
    FIELD_ARBITRARIES[fieldName] ??
    (schema.type === 'object'
      ? fc.dictionary(textArbitrary, textArbitrary, {maxKeys: 2})
      : fc.oneof(...(schema.anyOf ?? [schema]).map(buildLeafArbitrary)));
  const weight = String(example).startsWith('$') ? 5 * exampleWeight : exampleWeight;
  return example === undefined
    ? arbitrary
    : fc.oneof({arbitrary: fc.constant(example), weight}, arbitrary);
}

/** Replaces the node of input that has nodeIndex in depth-first order. */
function replaceNode(input: unknown, nodeIndex: number, replacement: unknown) {
  let nodeCount = 0;
  JSON.stringify(input, (_key, value) => (nodeCount++, value));
  let visitCount = 0;
  const json = JSON.stringify(input, (_key, value) =>
    visitCount++ === nodeIndex % nodeCount ? replacement : value,
  );
  return json && JSON.parse(json);
}

export function buildInputArbitrary(schema: JsonSchema, example: unknown) {
  // Input that stays close to example passes validation, and so reaches the use case.
  const validArbitrary = fc.oneof(
    ...[1, 4, 8].map(weight => buildValidArbitrary(schema, example, weight)),
  );
  const mutatedArbitrary = fc
    .tuple(validArbitrary, fc.nat(), mutationArbitrary)
    .map(args => replaceNode(...args));
  return fc.oneof(validArbitrary, mutatedArbitrary);
}
