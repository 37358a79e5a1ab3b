import type {ComponentType, Ref} from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface CameraHandle {
  /** Returns the URI of a temporary file, in any format and EXIF orientation. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** Called when `takePhoto` can be used. */
  onReady(): void;
  onError(error: unknown): void;
}

export interface CameraService {
  /** Shows the system prompt if the user has not answered it yet. */
  requestAccess(): Promise<CameraAccess>;
  /** Never prompts. */
  hasAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
