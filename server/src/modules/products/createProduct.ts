import type {createProductSchema, Product} from '@plumtill/domain';
import type {z} from 'zod';

import type {MemberContext} from '../../context';
import {createIdempotently, type Creation} from '../../db/idempotency';
import {buildProductColumns} from './buildProductColumns';
import {getProduct} from './getProduct';
import {planVariants} from './planVariants';
import {saveVariants} from './saveVariants';
import {products} from './tables';

export function createProduct(
  context: MemberContext,
  input: z.output<typeof createProductSchema>,
): Promise<Creation<Product>> {
  const {member} = context;
  return createIdempotently(context, {
    id: input.id,
    entityName: 'product',
    content: input,
    load: (tx, id) => getProduct(tx, member, id),
    create: async (tx, id) => {
      const {drafts} = planVariants({...input, variants: []}, {...input, id}, input.variants);
      const columns = await buildProductColumns(tx, member, input);
      await tx.insert(products).values({...columns, id, businessId: member.businessId});
      await saveVariants(tx, context, drafts, []);
      return getProduct(tx, member, id);
    },
  });
}
