import {categorySchema} from '@plumtill/domain';
import {z} from 'zod';

import type {RecordStorage} from '../recordStorage';
import type {CatalogChunk} from './catalogChunks';

const manifestSchema = z.object({
  chunks: z.array(z.object({id: z.int(), length: z.int(), variantCount: z.int()})),
  categories: z.array(categorySchema.pick({id: true, parentId: true, name: true})),
  /** One per variant, in chunk order. Validating each would make start-up grow with the catalog. */
  availableQtys: z.custom<number[]>(Array.isArray),
  /** The queued sales that availableQtys already subtracts. */
  deductedSaleIds: z.array(z.string()),
  refreshedAt: z.number(),
});

export interface StoredCatalog extends Omit<z.infer<typeof manifestSchema>, 'chunks'> {
  chunks: readonly CatalogChunk[];
}

/**
 * A chunk that the manifest lists is never overwritten, and the manifest is written last,
 * so an interrupted save leaves the previous catalog whole.
 */
export function createCatalogStorage(storage: RecordStorage, branchId: string) {
  const manifestKey = `catalog:${branchId}`;
  const chunkKeyPrefix = `catalog-chunk:${branchId}:`;
  let chunkIdsByText = new Map<string, number>();

  async function readCatalog(): Promise<StoredCatalog | undefined> {
    const {value: manifest} = await storage.readRecord(manifestKey, manifestSchema);
    if (!manifest) {
      return undefined;
    }
    const chunks = await Promise.all(
      manifest.chunks.map(async chunk => ({
        ...chunk,
        text: (await storage.readText(chunkKeyPrefix + chunk.id).catch(() => null)) ?? '',
      })),
    );
    if (chunks.some(chunk => chunk.text.length !== chunk.length)) {
      return undefined;
    }
    chunkIdsByText = new Map(chunks.map(({text, id}) => [text, id]));
    return {...manifest, chunks};
  }

  async function removeUnlistedChunks(): Promise<void> {
    const listedKeys = new Set([...chunkIdsByText.values()].map(id => chunkKeyPrefix + id));
    const keys = await storage.listKeys(chunkKeyPrefix);
    await storage.removeRecords(keys.filter(key => !listedKeys.has(key)));
  }

  async function writeCatalog(catalog: StoredCatalog): Promise<void> {
    let lastId = Math.max(0, ...chunkIdsByText.values());
    const chunks = catalog.chunks.map(({text, variantCount}) => ({
      id: chunkIdsByText.get(text) ?? ++lastId,
      length: text.length,
      variantCount,
      text,
    }));
    const newChunks = chunks.filter(({text}) => !chunkIdsByText.has(text));
    const hasChunkChanges = newChunks.length > 0 || chunks.length !== chunkIdsByText.size;
    try {
      for (const {id, text} of newChunks) {
        await storage.writeText(chunkKeyPrefix + id, text);
      }
      await storage.writeRecord(manifestKey, {
        ...catalog,
        chunks: chunks.map(({text, ...chunk}) => chunk),
      });
      chunkIdsByText = new Map(chunks.map(({text, id}) => [text, id]));
    } finally {
      if (hasChunkChanges) {
        await removeUnlistedChunks();
      }
    }
  }

  return {readCatalog, writeCatalog};
}
