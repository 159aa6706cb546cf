import {z} from 'zod';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({version: z.literal(FORMAT_VERSION), value: z.unknown()});

/** The subset of AsyncStorage that records need. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

type ReadResult<Value> =
  | {status: 'found'; value: Value}
  | {status: 'missing'; value?: never}
  | {status: 'unreadable'; value?: never; text: string};

export type RecordStorage = ReturnType<typeof createRecordStorage>;

export function createRecordStorage(store: KeyValueStore, evictCachedReads: () => Promise<void>) {
  /** Rejects only if the write also fails after evictCachedReads. */
  async function writeText(key: string, text: string): Promise<void> {
    try {
      await store.setItem(key, text);
    } catch {
      await evictCachedReads();
      await store.setItem(key, text);
    }
  }

  async function readRecord<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<ReadResult<Value>> {
    let text: string | null = null;
    try {
      text = await store.getItem(key);
      return text === null
        ? {status: 'missing'}
        : {status: 'found', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).value)};
    } catch {
      return {status: 'unreadable', text: text ?? ''};
    }
  }

  return {
    readText: (key: string) => store.getItem(key),
    writeText,
    readRecord,
    writeRecord: (key: string, value: unknown) =>
      writeText(key, JSON.stringify({version: FORMAT_VERSION, value})),
    removeRecords: (keys: readonly string[]) => store.multiRemove(keys),
    listKeys: async (prefix: string) =>
      (await store.getAllKeys()).filter(key => key.startsWith(prefix)),
  };
}
