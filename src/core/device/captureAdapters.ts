import type { ComponentType, Ref } from 'react';

import type { SqlConnection } from '@/core/database/sqlConnection';

/** An image in temporary storage, at its original size. */
export interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

export interface ViewfinderHandle {
  takePicture(): Promise<SourceImage>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Camera {
  /** Fills its parent view. */
  Viewfinder: ComponentType<ViewfinderProps>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export interface LibraryImage extends SourceImage {
  /** Null when the file has no capture time. */
  takenAt: Date | null;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PhotoUploadRequest {
  localUri: string;
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  signal: AbortSignal;
}

/** One user's photo directory. iOS changes the container path on update, so localUri is relative. */
export interface PhotoFileStore {
  /** Stores `image` as a JPEG within a 1600 px long edge, and returns its localUri. */
  saveImage(image: SourceImage, photoId: string): Promise<string>;
  /** Returns a URI that an image view can load, or null when the file is missing. */
  getDisplayUri(localUri: string): Promise<string | null>;
  /** Returns null when the file is missing. */
  getByteCount(localUri: string): Promise<number | null>;
  /** Sends the file as the multipart part `file`. Resolves for every HTTP status. */
  uploadFile(request: PhotoUploadRequest): Promise<{ status: number; body: string }>;
  /** Does nothing when the file is missing. */
  deleteFile(localUri: string): Promise<void>;
}

/** The device features that only a surveyor's capture screens need. */
export interface CaptureAdapters {
  camera: Camera;
  openDatabase(userId: string): Promise<SqlConnection>;
  createPhotoFileStore(userId: string): PhotoFileStore;
  /** Resolves to null when the user cancels. */
  pickLibraryImage(): Promise<LibraryImage | null>;
  /** Requests permission on first use and resolves to null when it is denied. Has no timeout. */
  getCoordinates(): Promise<Coordinates | null>;
  getFreeByteCount(): number;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  openSystemSettings(): Promise<void>;
  generateId(): string;
}
