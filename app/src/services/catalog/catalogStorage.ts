import {categorySchema} from '@plumtill/domain';
import {z} from 'zod';

import type {RecordStorage} from '../recordStorage';
import type {CatalogChunk} from './catalogChunks';

const KEY_PREFIX = 'catalog:';

const manifestSchema = z.object({
  chunks: z.array(z.object({id: z.int(), length: z.int(), variantCount: z.int()})),
  categories: z.array(categorySchema.pick({id: true, parentId: true, name: true})),
  /** One per variant, in chunk order. Validating each would make start-up grow with the catalog. */
  availableQtys: z.custom<number[]>(Array.isArray),
  /** The queued sales that availableQtys already subtracts. */
  deductedSaleIds: z.array(z.string()),
  refreshedAt: z.number(),
});

interface StoredCatalog extends Omit<z.infer<typeof manifestSchema>, 'chunks'> {
  chunks: readonly CatalogChunk[];
}

/**
 * A chunk that the manifest lists is never overwritten, and the manifest is written last,
 * so an interrupted save leaves the previous catalog whole.
 */
export function createCatalogStorage(storage: RecordStorage, branchId: string) {
  const manifestKey = KEY_PREFIX + branchId;
  const chunkKeyPrefix = `${manifestKey}:`;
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

  async function writeCatalog(catalog: StoredCatalog): Promise<void> {
    const storedKeys = new Set(await storage.listKeys(chunkKeyPrefix));
    let lastId = Math.max(0, ...chunkIdsByText.values());
    const chunks = catalog.chunks.map(({text, variantCount}) => ({
      id: chunkIdsByText.get(text) ?? ++lastId,
      length: text.length,
      variantCount,
      text,
    }));
    try {
      for (const {id, text} of chunks) {
        if (!chunkIdsByText.has(text) || !storedKeys.has(chunkKeyPrefix + id)) {
          await storage.writeText(chunkKeyPrefix + id, text);
          storedKeys.add(chunkKeyPrefix + id);
        }
      }
      await storage.writeRecord(manifestKey, {
        ...catalog,
        chunks: chunks.map(({text, ...chunk}) => chunk),
      });
      chunkIdsByText = new Map(chunks.map(({text, id}) => [text, id]));
    } finally {
      chunkIdsByText.forEach(id => storedKeys.delete(chunkKeyPrefix + id));
      await storage.removeRecords([...storedKeys]);
    }
  }

  return {readCatalog, writeCatalog};
}

export async function removeInactiveCatalogs(storage: RecordStorage, activeBranchId: string) {
  const keys = await storage.listKeys(KEY_PREFIX);
  await storage.removeRecords(keys.filter(key => !key.startsWith(KEY_PREFIX + activeBranchId)));
}
