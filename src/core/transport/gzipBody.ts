import { gzipSync, strToU8 } from 'fflate';

/** Request options that send `body` as gzipped JSON. Higher levels gain little on random ids. */
export const GZIP_BODY_OPTIONS = {
  headers: { 'Content-Encoding': 'gzip' },
  bodySerializer: (body: unknown): Uint8Array =>
    gzipSync(strToU8(JSON.stringify(body)), { level: 1 }),
};
