import { type File, FileMode, type UploadResult } from 'expo-file-system';
import type { HttpRequest, HttpResponse, UploadOptions } from 'tus-js-client';

/** Android's `fetch` has no default timeout. A chunk has the system's 60 s idle timeout instead. */
const OFFSET_REQUEST_TIMEOUT_MS = 15_000;

function copyRange(from: File, start: number, end: number, to: File): void {
  const handle = from.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    to.create({ overwrite: true });
    to.write(handle.readBytes(end - start));
  } finally {
    handle.close();
  }
}

const asTusResponse = (answer: UploadResult | Response): HttpResponse => ({
  getStatus: () => answer.status,
  getHeader: (name) => new Headers(answer.headers).get(name) ?? undefined,
  getBody: () => '',
  getUnderlyingObject: () => answer,
});

function createRequest(method: string, url: string): HttpRequest {
  const headers: Record<string, string> = {};
  const controller = new AbortController();
  const { signal } = controller;
  let onProgress: ((bytesSent: number) => void) | undefined;

  function sendWithoutBody(): Promise<Response> {
    const timer = setTimeout(() => controller.abort(), OFFSET_REQUEST_TIMEOUT_MS);
    return fetch(url, { method, headers, signal }).finally(() => clearTimeout(timer));
  }

  const send = (chunk: File | null): Promise<UploadResult | Response> =>
    chunk
      ? chunk.upload(url, {
          httpMethod: 'PATCH',
          sessionType: 'foreground',
          headers,
          signal,
          onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
        })
      : sendWithoutBody();

  return {
    getMethod: () => method,
    getURL: () => url,
    getHeader: (name) => headers[name],
    setHeader: (name, value) => (headers[name] = value),
    setProgressHandler: (handler) => (onProgress = handler),
    send: (chunk: File | null) => send(chunk).then(asTusResponse),
    abort: () => Promise.resolve(controller.abort()),
    getUnderlyingObject: () => controller,
  };
}

/**
 * On a phone, both tus's own reader and `File.slice` load the whole video into memory. This copies
 * one chunk at a time into the file `chunk`, which the system then sends from disk.
 */
export const diskTransport = (chunk: File): Pick<UploadOptions, 'fileReader' | 'httpStack'> => ({
  httpStack: { createRequest, getName: () => 'disk' },
  fileReader: {
    openFile: (video: File) =>
      Promise.resolve({
        size: video.size,
        // Deferred, so that a full disk reaches tus as a rejection.
        slice: (start, end) =>
          Promise.resolve().then(() => {
            copyRange(video, start, end, chunk);
            return { value: chunk, done: end >= video.size };
          }),
        close: () => undefined,
      }),
  },
});
