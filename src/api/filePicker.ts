export interface PickedArchive {
  /** Null where the provider does not reveal it. */
  name: string | null;
  size: number;
  copyTo(targetPath: string): Promise<void>;
}

/** The system's document pickers. Dismissing one rejects with CANCELLED. */
export interface FilePicker {
  pickArchive(): Promise<PickedArchive>;
  /**
   * Asks for a location and copies the temporary file at `sourcePath` there, replacing nothing.
   * Resolves with the name of the copy.
   */
  saveArchive(sourcePath: string): Promise<string>;
}
