import {randomUUID} from 'node:crypto';

import {type ApiClient, createApiClient} from '../../src/services/api/apiClient';
import {NetworkError} from '../../src/services/api/ApiError';
import {createFakePurchaseApi} from './fakePurchases';
import {createApiError, createPage} from './fakeResponses';
import {createFakeSaleApi} from './fakeSales';
import {createFakeShiftApi} from './fakeShifts';
import {createFakeState, type FakeState} from './fakeState';
import {addFakeProduct, createFakeStockApi, type FakeProductInput} from './fakeStock';

/**
 * An in-memory ApiClient for the profile, catalog, stock, shifts, sales and purchases. Its other
 * methods reject. A test may change the returned state directly.
 */
export function createFakeApi() {
  const state = createFakeState();
  const methods: Partial<ApiClient> = {
    getProfile: async () => state.profile,
    listBranches: async query => createPage([state.branch], query),
    listWarehouses: async query => createPage([state.warehouse], query),
    listCategories: async query => createPage(state.categories, query),
    ...createFakeStockApi(state),
    ...createFakeShiftApi(state),
    ...createFakeSaleApi(state),
    ...createFakePurchaseApi(state),
  };

  async function callMethod(name: keyof ApiClient, parameters: unknown[]) {
    const method = methods[name];
    if (state.fault === 'timeout') {
      throw new NetworkError(`${name} received no response`);
    }
    if (state.fault === 'forbidden') {
      throw createApiError(403, 'permission_denied');
    }
    if (!method) {
      throw new Error(`createFakeApi does not implement ${name}`);
    }
    // A copy, as over HTTP, so that later state changes do not reach the caller's data.
    return JSON.parse(JSON.stringify(await Reflect.apply(method, undefined, parameters)));
  }

  const names = Object.keys(createApiClient({baseUrl: '', getToken: () => null}));
  const api = Object.fromEntries(
    names.map(name => [
      name,
      (...parameters: unknown[]) => callMethod(name as keyof ApiClient, parameters),
    ]),
  ) as ApiClient;

  return Object.assign(state, {
    api,
    addProduct: (input: FakeProductInput) => addFakeProduct(state, input),
    addCategory(name: string, parentId: string | null = null) {
      const {businessId} = state.branch;
      const category = {id: randomUUID(), businessId, parentId, name, archived: false};
      state.categories.push(category);
      return category;
    },
    /** timeout and forbidden fail every call; stock_conflict makes every sale find no stock. */
    setFault(fault: FakeState['fault']) {
      state.fault = fault;
    },
  });
}
