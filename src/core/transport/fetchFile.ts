import { classifyResponse, createUnreachableFailure } from './requestFailure';

const DOWNLOAD_TIMEOUT_MS = 300_000;

interface FileRequest {
  url: string;
  headers: Record<string, string>;
  mimeType: string;
}

function throwUnreachable(): never {
  throw createUnreachableFailure();
}

/** Rejects with a RequestFailure unless the server answers 2xx with `mimeType`. */
export async function fetchFile({ url, headers, mimeType }: FileRequest): Promise<ArrayBuffer> {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(url, { headers, signal }).catch(throwUnreachable);
  if (!response.ok) {
    throw classifyResponse(response.status, await response.json().catch(() => null));
  }
  if (!response.headers.get('Content-Type')?.startsWith(mimeType)) {
    throwUnreachable();
  }
  return response.arrayBuffer().catch(throwUnreachable);
}
