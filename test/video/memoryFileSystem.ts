/** A stand-in for expo-file-system: files in a map, and a tus endpoint that receives uploads. */

export const fileContents = new Map();

export const tusEndpoint = {
  uploadLength: 0,
  receivedBytes: Buffer.alloc(0),
  chunkSizes: [],
  /** The connection drops once `receivedBytes` reaches this length. */
  disconnectAtOffset: Infinity,
};

export function resetFileSystem() {
  fileContents.clear();
  Object.assign(tusEndpoint, {
    receivedBytes: Buffer.alloc(0),
    chunkSizes: [],
    disconnectAtOffset: Infinity,
  });
}

function createTusResponse(status) {
  const { receivedBytes, uploadLength, disconnectAtOffset } = tusEndpoint;
  if (receivedBytes.length >= disconnectAtOffset) throw new Error('Network request failed');
  // Android reports header names in lower case.
  const headers = {
    'upload-offset': `${receivedBytes.length}`,
    'upload-length': `${uploadLength}`,
  };
  return { status, headers, body: '' };
}

export const handleOffsetRequest = async () => createTusResponse(200);

export const FileMode = { ReadOnly: 'r' };
export const Paths = { cache: 'file:///cache' };

export class File {
  static async downloadFileAsync(url, file) {
    fileContents.set(file.uri, Buffer.from(`content of ${url}`));
  }

  constructor(...pathSegments) {
    this.uri = pathSegments.join('/');
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  get size() {
    return fileContents.get(this.uri).length;
  }

  create() {
    this.write([]);
  }

  write(bytes) {
    fileContents.set(this.uri, Buffer.from(bytes));
  }

  delete() {
    fileContents.delete(this.uri);
  }

  open() {
    const content = fileContents.get(this.uri);
    const handle = {
      offset: 0,
      readBytes: (length) => content.subarray(handle.offset, handle.offset + length),
      close() {},
    };
    return handle;
  }

  async upload(_url, { headers }) {
    const { receivedBytes, disconnectAtOffset } = tusEndpoint;
    if (Number(headers['Upload-Offset']) !== receivedBytes.length) return createTusResponse(409);
    const sentBytes = Buffer.concat([receivedBytes, fileContents.get(this.uri)]);
    tusEndpoint.chunkSizes.push(this.size);
    tusEndpoint.receivedBytes = sentBytes.subarray(0, disconnectAtOffset);
    return createTusResponse(204);
  }
}
