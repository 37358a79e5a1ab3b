import type {Rectangle, Rotation, Size} from '../../utils/cropGeometry';

/** A temporary image file and its size in pixels. */
export interface Photo extends Size {
  uri: string;
}

export interface CropRequest {
  /** In whole pixels of the normalized photo, before `rotation`. */
  region: Rectangle;
  /** Applied after cropping. */
  rotation: Rotation;
  /** The size of the result, after `rotation`. */
  outputSize: Size;
}

export const JPEG_QUALITY = 0.9;

export interface ImageEditor {
  /**
   * Decodes any format that the platform knows into a new, opaque image whose
   * pixels are upright: the EXIF orientation is applied and removed, and
   * transparency is filled with `selectBackdropColor`. Rejects when `uri` is not an image.
   */
  normalizePhoto(uri: string): Promise<Photo>;
  /** Returns the URI of a new temporary JPEG. */
  cropPhoto(photo: Photo, request: CropRequest): Promise<string>;
}
