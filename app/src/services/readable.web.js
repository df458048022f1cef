const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

export const readable = (blob) => ({
  size: blob.size,
  bytes: () => bytesOf(blob),
  read: (start, length) => bytesOf(blob.slice(start, start + length)),
});
