import type {InboundOrderInput} from '@plumtill/domain';

/** Sends a new order as the online store would, and rejects unless the server creates it. */
export async function sendStoreOrder(
  apiUrl: string,
  storeKey: string,
  order: InboundOrderInput,
): Promise<void> {
  const response = await fetch(`${apiUrl}/online-orders/inbound`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', 'X-Store-Key': storeKey},
    body: JSON.stringify(order),
  });
  if (response.status !== 201) {
    throw new Error(
      `POST /online-orders/inbound returned ${response.status}: ${await response.text()}`,
    );
  }
}
