import {z} from 'zod';

import {LIMITS} from '../limits';
import {PERMISSIONS, ROLES} from '../permissions';
import {clientIdSchema, createArraySchema, createTextSchema, idSchema} from './inputFields';
import {uuidField} from './responseFields';

export const emailSchema = createTextSchema(254)
  .toLowerCase()
  .pipe(z.email('Enter an e-mail address, like name@example.com'));

export const memberSchema = z.object({
  id: uuidField,
  businessId: uuidField,
  /** Null until the invite is accepted. */
  authUserId: z.string().nullable(),
  email: z.string(),
  /** The e-mail address until the invite is accepted. */
  displayName: z.string(),
  role: z.enum(ROLES),
  permissions: z.array(z.enum(PERMISSIONS)),
  /** The owner has access to every branch, whatever this holds. */
  branchIds: z.array(uuidField),
  active: z.boolean(),
  inviteStatus: z.enum(['accepted', 'sent', 'failed', 'expired']),
});
export type Member = z.infer<typeof memberSchema>;

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

const memberAccessSchema = z.object({
  role: z.enum(['manager', 'cashier'], 'Choose a role'),
  branchIds: createArraySchema(idSchema, LIMITS.pageSize, 'branches')
    .overwrite(removeDuplicates)
    .refine(branchIds => branchIds.length > 0, 'Choose at least one branch'),
  /** Defaults to the bundle of role. */
  permissions: createArraySchema(z.enum(PERMISSIONS), PERMISSIONS.length, 'permissions')
    .overwrite(removeDuplicates)
    .optional(),
});

export const inviteMemberSchema = memberAccessSchema.extend({
  id: clientIdSchema,
  email: emailSchema,
});
export type InviteMemberInput = z.input<typeof inviteMemberSchema>;

export const updateMemberSchema = memberAccessSchema.extend({active: z.boolean()}).partial();
export type UpdateMemberInput = z.input<typeof updateMemberSchema>;
