import {
  ApiError,
  type EndpointName,
  type RequestOf,
  type ResponseOf,
  type SequenceMismatch,
} from '@hanekumi/shared';
import { useOutbox, type QueuedWrite } from '../../store/outbox';
import { useSession } from '../../store/session';
import { api, callApi } from '../api/api';
import { createSignal } from '../signal';
import { isStillStored, removeWrite, storeRefusal } from './storedWrites';
import { getWriteSequence, setWriteSequence } from './writeSequence';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;
const MAX_SERVER_ERROR_RETRIES = 3;
/** An expired token, a rate limit and a lost database say nothing about the write itself. */
const RETRYABLE_STATUSES = [401, 429, 503];

const sent = createSignal<[QueuedWrite, unknown]>();
let sending: QueuedWrite | undefined;
let failures = 0;
let serverErrorCount = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** The listener finishes before the write leaves the queue, so screens never lack both copies. */
export function onWriteSent<N extends EndpointName>(
  name: N,
  listener: (response: ResponseOf<N>, request: RequestOf<N>) => unknown,
): () => void {
  return sent.listen(
    (write, response) =>
      write.name === name && listener(response as ResponseOf<N>, write.request as RequestOf<N>),
  );
}

export function isBeingSent(write: QueuedWrite): boolean {
  return write === sending;
}

/** Returns the error if it is the server's last word on this write, and throws it otherwise. */
async function asRefusal(error: unknown): Promise<ApiError> {
  if (!(error instanceof ApiError) || RETRYABLE_STATUSES.includes(error.status)) throw error;
  if (error.status < 500) return error;
  serverErrorCount += 1;
  if (serverErrorCount <= MAX_SERVER_ERROR_RETRIES) throw error;
  // A write that keeps failing on a healthy server must not hold up the rest.
  await api.getHealth();
  return error;
}

async function handleRefusal(write: QueuedWrite, refusal: ApiError): Promise<void> {
  if (refusal.code === 'out_of_sequence') {
    // `write` stays at the head of the queue, so it is sent again with this number.
    return setWriteSequence((refusal.details as SequenceMismatch).expectedSequence);
  }
  const newestWrite = useOutbox
    .getState()
    .writes.filter(({ key }) => key === write.key)
    .at(-1);
  if (newestWrite?.id === write.id) await storeRefusal(write, refusal.toJSON());
  else await removeWrite(write.id);
}

async function send(write: QueuedWrite): Promise<void> {
  const token = useSession.getState().session?.token;
  const sessionChanged = (): boolean => useSession.getState().session?.token !== token;
  if (!(await isStillStored(write))) return removeWrite(write.id);
  if (sessionChanged()) return;

  const writeSequence = getWriteSequence();
  const outcome = await callApi(write.name, { ...write.request, writeSequence }).catch(asRefusal);
  if (sessionChanged()) return;
  if (outcome instanceof ApiError) return handleRefusal(write, outcome);
  setWriteSequence(writeSequence + 1);
  await sent.emit(write, outcome);
  await removeWrite(write.id);
}

/** Sends the waiting writes one at a time, in order, backing off while they do not get through. */
export function drainOutbox(): void {
  if (sending) return;
  clearTimeout(retryTimer);
  if (!useSession.getState().session) return;
  sending = useOutbox.getState().writes.find(({ refusal }) => !refusal);
  if (!sending) return;
  send(sending).then(
    () => {
      sending = undefined;
      failures = 0;
      serverErrorCount = 0;
      drainOutbox();
    },
    () => {
      sending = undefined;
      const pause = Math.min(FIRST_PAUSE_MS * 2 ** failures++, LONGEST_PAUSE_MS);
      retryTimer = setTimeout(drainOutbox, pause);
    },
  );
}

export function stopSending(): void {
  clearTimeout(retryTimer);
  failures = 0;
  serverErrorCount = 0;
  useOutbox.setState({ writes: [] });
}
