import type { QueuedEndpointName, RequestOf } from '@hanekumi/shared';
import { useOutbox, type WriteSubject } from '../../store/outbox';
import { drainOutbox, isBeingSent } from './sender';
import { nextWriteId, removeWrite, storeWrite } from './storedWrites';

export { onWriteSent } from './sender';
export { removeWrite as discardWrite } from './storedWrites';

/** Saves a write on the device and sends it when it can. It resolves once the write is on disk. */
export async function queueWrite<N extends QueuedEndpointName>(
  name: N,
  request: RequestOf<N>,
  subject: WriteSubject,
): Promise<void> {
  const { writes } = useOutbox.getState();
  // A write carries its record's whole state, so it outdates earlier ones. A waiting one is
  // dropped only from the end of the queue, where no other write can depend on it.
  const outdated = writes.filter(
    (write) =>
      write.key === subject.key &&
      (write.refusal ?? (write === writes.at(-1) && write.name === name && !isBeingSent(write))),
  );
  await storeWrite({ id: nextWriteId(), name, request, ...subject });
  await Promise.all(outdated.map(({ id }) => removeWrite(id)));
  drainOutbox();
}

export async function retryWrite(id: string): Promise<void> {
  const write = useOutbox.getState().writes.find((each) => each.id === id);
  if (write) await storeWrite({ ...write, refusal: undefined });
  drainOutbox();
}
