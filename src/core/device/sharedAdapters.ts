export type Unsubscribe = () => void;

/** Holds the serialized session between launches. A failed read is not a sign-out. */
export interface SessionStorage {
  transport: 'token' | 'cookie';
  readSession(): Promise<string | null>;
  writeSession(serializedSession: string): Promise<void>;
  deleteSession(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each report. Reports can repeat. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** The value to pass to the generated client as a multipart `file` field. */
  formPart: Blob;
}

export interface DocumentPicker {
  /** Offers CSV and .xlsx files. Resolves to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface RemoteReport extends Omit<RemoteFile, 'url'> {
  pdfUrl: string;
  htmlUrl: string;
}

/** Downloads a file in a browser, and opens the share sheet on a device. */
export interface FileExporter {
  exportRemoteCsv(file: RemoteFile): Promise<void>;
  exportCsvText(file: { text: string; fileName: string }): Promise<void>;
  exportReport(report: RemoteReport): Promise<void>;
}
