import type {FastifyInstance, InjectOptions} from 'fastify';

export type TestClient = ReturnType<typeof createTestClient>;

export function createTestClient(server: FastifyInstance, headers = {}) {
  /** Resolves with any status. input is the query of a GET, otherwise the body. */
  async function send(method: InjectOptions['method'], url: string, input?: object) {
    const inputOption = method === 'GET' ? {query: {...input}} : {payload: input};
    const response = await server.inject({method, url, headers, ...inputOption});
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.body || undefined,
    };
  }

  /** The returned function resolves with the body, and rejects unless the status is 2xx. */
  function bindMethod(method: InjectOptions['method']) {
    return async (url: string, input?: object) => {
      const {status, body} = await send(method, url, input);
      if (status >= 300) {
        throw new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
      }
      return body;
    };
  }

  const get = bindMethod('GET');

  async function listAll(url: string, query = {}) {
    let page = await get(url, query);
    const items = [...page.items];
    while (page.nextCursor) {
      page = await get(url, {...query, cursor: page.nextCursor});
      items.push(...page.items);
    }
    return items;
  }

  return {
    send,
    get,
    listAll,
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
}
