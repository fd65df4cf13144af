export type PickedFile = {
  /** In bytes. Some of Android's cloud drives give none. */
  size?: number;
  bytes(): Promise<Uint8Array>;
  /** Removes the copy that the system made for the app, where it makes one. */
  release?(): void;
};

/** The ways by which notes leave and enter the app. */
export type NoteFiles = {
  /** Resolves when the share sheet closes. Neither platform says whether the user cancelled. */
  share(name: string, json: string): Promise<void>;
  /** Reads nothing yet. Resolves to null if the user cancels. */
  pick(): Promise<PickedFile | null>;
};
