import type { NewPhoto } from '@/services/photos/addPhoto';

/** An image that the surveyor has not saved yet. */
export type CapturedImage = Pick<NewPhoto, 'image' | 'takenAt' | 'captureSource' | 'coordinates'>;

export interface PhotoTarget extends Pick<NewPhoto, 'parentType' | 'parentId'> {
  /** What the photos show, such as "Kitchen". */
  subject: string;
}
