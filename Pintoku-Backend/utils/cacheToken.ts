import {LRUCache} from 'lru-cache';

/** Returns a getter that reuses the result of `createToken` for `lifetimeMs`. A failure is not cached. */
export function cacheToken(
  lifetimeMs: number,
  createToken: () => Promise<string>,
): () => Promise<string> {
  const cache = new LRUCache<string, string>({
    max: 1,
    ttl: lifetimeMs,
    fetchMethod: createToken,
  });
  return () => cache.forceFetch('token');
}
