const BYTES_PER_MEGABYTE = 1_000_000;

/** 1_234_567 → "1.2 MB so far." The response has no known total size. */
export function describeReceivedBytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB so far.`;
}
