type Listener<Args extends unknown[]> = (...args: Args) => unknown;

interface Signal<Args extends unknown[]> {
  /** Returns the function that stops listening. */
  listen: (listener: Listener<Args>) => () => void;
  /** Settles when every listener has. */
  emit: (...args: Args) => Promise<void>;
}

export function createSignal<Args extends unknown[] = []>(): Signal<Args> {
  const listeners = new Set<Listener<Args>>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(...args) {
      // `async` turns a synchronous throw into a rejection, so that later listeners still run.
      await Promise.all([...listeners].map(async (listener) => await listener(...args)));
    },
  };
}
