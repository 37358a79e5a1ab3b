export interface PhotoLibrary {
  /** Returns the URI of a temporary copy of the chosen image, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
}
