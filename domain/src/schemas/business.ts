import {z} from 'zod';

import {nameSchema} from './inputFields';
import {timestampField, uuidField} from './responseFields';

export const businessSchema = z.object({
  id: uuidField,
  name: z.string(),
  /** The currency of the first branch; null until one exists. */
  homeCurrency: z.string().nullable(),
  createdAt: timestampField,
});
export type Business = z.infer<typeof businessSchema>;

export const updateBusinessSchema = z.object({name: nameSchema});
export type UpdateBusinessInput = z.input<typeof updateBusinessSchema>;

export const storeKeySchema = z.object({key: z.string()});
export type StoreKey = z.infer<typeof storeKeySchema>;

export const storeConnectionSchema = z.object({
  keyCreatedAt: timestampField.nullable(),
  lastOrderReceivedAt: timestampField.nullable(),
});
export type StoreConnection = z.infer<typeof storeConnectionSchema>;
