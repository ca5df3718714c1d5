import { contract, type Endpoint, type EndpointName } from '@hanekumi/shared';
import { hashKey } from '@tanstack/react-query';
import { userStorage } from '../storage/userStorage';
import { queryClient, type ApiQueryKey } from './queries';

// In characters. Together these leave most of a browser's 5 MB to the outbox and the records.
const TOTAL_LIMIT = 1_000_000;
const ENTRY_LIMIT = 400_000;

interface KeptAnswer {
  queryKey: ApiQueryKey;
  data: unknown;
  updatedAt: number;
}

const storage = userStorage<KeptAnswer>('cache');
/** The size of each stored answer, the longest unchanged first. */
const sizes = new Map<string, number>();

const keptEndpoints = new Map(
  Object.entries<Endpoint>(contract).filter(([, { keptOffline }]) => keptOffline),
);

function forget(name: string): Promise<void> {
  return sizes.delete(name) ? storage.remove(name) : Promise.resolve();
}

async function keep(answer: KeptAnswer): Promise<void> {
  const name = hashKey(answer.queryKey);
  const size = JSON.stringify(answer).length;
  if (size > ENTRY_LIMIT) return forget(name);
  sizes.delete(name);
  sizes.set(name, size);

  let total = [...sizes.values()].reduce((sum, each) => sum + each);
  for (const [oldest, oldSize] of sizes) {
    if (total <= TOTAL_LIMIT) break;
    total -= oldSize;
    void forget(oldest);
  }
  // On a full device the answer is still on screen; only its offline copy is lost.
  await storage.write(name, answer).catch(() => forget(name));
}

/** Gives up all kept answers, to make room for something that cannot be fetched again. */
export async function emptyOfflineCache(): Promise<void> {
  await Promise.all([...sizes.keys()].map(forget));
}

export async function loadOfflineCache(): Promise<void> {
  for (const name of keptEndpoints.keys())
    queryClient.setQueryDefaults([name], { gcTime: Infinity });
  sizes.clear();
  const answers = Object.values(await storage.readAll()).sort((a, b) => a.updatedAt - b.updatedAt);
  for (const answer of answers) {
    const { queryKey, data, updatedAt } = answer;
    sizes.set(hashKey(queryKey), JSON.stringify(answer).length);
    // An answer kept by an earlier release may no longer have the shape that screens expect.
    if (keptEndpoints.get(queryKey[0])?.response?.safeParse(data).success) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
  }
}

/** Stores answers as they arrive, until the returned function is called. */
export function keepAnswersOffline(): () => void {
  const lastKept = new WeakMap<object, unknown>();
  return queryClient.getQueryCache().subscribe((event) => {
    const queryKey = event.query.queryKey as [EndpointName, object];
    if (!keptEndpoints.has(queryKey[0])) return;
    if (event.type === 'removed') void forget(hashKey(queryKey));
    if (event.type !== 'updated' || event.action.type !== 'success') return;

    const data: unknown = event.query.state.data;
    if (lastKept.get(event.query) === data) return;
    lastKept.set(event.query, data);
    void keep({ queryKey, data, updatedAt: event.query.state.dataUpdatedAt });
  });
}
