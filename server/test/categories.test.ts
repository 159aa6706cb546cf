import {beforeEach, describe, expect, it} from 'vitest';

import {createInventoryFixture, type InventoryFixture} from './support/inventoryFixture';
import {setUpTestServer} from './support/testServer';

const testServer = setUpTestServer();
let shop: InventoryFixture;
beforeEach(async () => {
  shop = await createInventoryFixture(testServer);
});

function createCategory(name: string, parent?: {id: string}) {
  return shop.owner.post('/categories', {name, parentId: parent?.id});
}

function moveCategory(category: {id: string}, parent: {id: string}) {
  return shop.owner.send('PATCH', `/categories/${category.id}`, {parentId: parent.id});
}

describe('the category tree', () => {
  it('refuses a category under itself or its descendant', async () => {
    const clothing = await createCategory('Clothing');
    const formal = await createCategory('Formal', await createCategory('Shirts', clothing));
    for (const parent of [clothing, formal]) {
      expect((await moveCategory(clothing, parent)).body.fieldErrors).toEqual({
        parentId: "A category can't go under itself or one of its subcategories",
      });
    }
  });

  it('refuses one of simultaneous moves that would form a cycle', async () => {
    const categories = await Promise.all(['A', 'B', 'C', 'D'].map(name => createCategory(name)));
    const responses = await Promise.all(
      categories.map((category, index) => moveCategory(category, categories.at(index - 1))),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 200, 422]);
  });

  it('filters products by a category and its descendants', async () => {
    const clothing = await createCategory('Clothing');
    const shirts = await createCategory('Shirts', clothing);
    await shop.createProduct({name: 'Scarf', categoryId: clothing.id});
    await shop.createProduct({
      name: 'Oxford',
      categoryId: (await createCategory('Formal', shirts)).id,
    });
    expect(await shop.listProductNames({categoryId: clothing.id})).toEqual(['Oxford', 'Scarf']);
    expect(await shop.listProductNames({categoryId: shirts.id})).toEqual(['Oxford']);
  });

  it('deletes only an unused category, and archives one with its subcategories', async () => {
    const clothing = await createCategory('Clothing');
    const shirts = await createCategory('Shirts', clothing);
    await shop.createProduct({categoryId: shirts.id});
    await shop.owner.delete(`/categories/${(await createCategory('Unused')).id}`);
    await expect(shop.owner.delete(`/categories/${clothing.id}`)).rejects.toThrow('has_records');
    await expect(shop.owner.delete(`/categories/${shirts.id}`)).rejects.toThrow('has_records');

    await shop.owner.patch(`/categories/${clothing.id}`, {archived: true});
    expect(await shop.owner.listAll('/categories')).toEqual([]);
    await expect(createCategory('Formal', shirts)).rejects.toThrow('Shirts is archived');
    await shop.owner.patch(`/categories/${clothing.id}`, {archived: false});
    expect(await shop.owner.listAll('/categories')).toEqual([clothing, shirts]);
  });
});
