import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { MediaStorage } from '../../apps/backend/src/storage/interfaces';

export function defineMediaStorageContract(createStorage: () => Promise<MediaStorage>) {
  let storage: MediaStorage;
  let key: string;

  beforeEach(async () => {
    storage = await createStorage();
    key = randomUUID();
  });
  afterEach(() => storage.deleteObject(key));

  it.each([1, 12_000_000])('returns the %i bytes that were written', async (byteCount) => {
    const bytes = randomBytes(byteCount);

    await storage.writeObject(key, Readable.from(bytes), byteCount);

    expect(bytes.equals(await buffer(await storage.readObject(key)))).toBe(true);
  });

  it('rejects reading a deleted object', async () => {
    await storage.writeObject(key, Readable.from(Buffer.from('archive')), 7);

    await storage.deleteObject(key);

    await expect(storage.readObject(key)).rejects.toThrow();
  });

  it('accepts deleting a missing object', async () => {
    await expect(storage.deleteObject(key)).resolves.toBeUndefined();
  });

  it('rejects a write whose body fails', async () => {
    async function* generateFailingBody() {
      yield randomBytes(1000);
      throw new Error('connection reset');
    }

    await expect(
      storage.writeObject(key, Readable.from(generateFailingBody()), 2000),
    ).rejects.toThrow();
  });
}
