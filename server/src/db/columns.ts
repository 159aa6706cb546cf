import {randomUUID} from 'node:crypto';

import {AMOUNT_SCALE, COST_SCALE, TAX_RATE_SCALE, type VariantAttrs} from '@plumtill/domain';
import {bigint, customType, json, numeric, uuid} from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().$defaultFn(randomUUID);

/** Insertion order, which orders a list chronologically even when timestamps are equal. */
export const sequenceColumn = () => bigint({mode: 'number'}).generatedAlwaysAsIdentity();

export const amountColumn = () => numeric({precision: 12, scale: AMOUNT_SCALE});

/** A running sum of amounts, which may exceed the limit of a single amount. */
export const sumColumn = () => numeric({precision: 24, scale: AMOUNT_SCALE});

export const costColumn = () => numeric({precision: 16, scale: COST_SCALE});

export const taxRateColumn = () => numeric({precision: 7, scale: TAX_RATE_SCALE});

/** json keeps the order of the keys, which jsonb would lose. */
export const attrsColumn = () => json().$type<VariantAttrs>();

/**
 * Read and written as the API's ISO 8601 string, which also sorts chronologically. The precision
 * is JavaScript's, so a value survives a round trip through a cursor.
 */
export const timestampColumn = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
