/** Nothing is read until asked for, so a caller can refuse a file by its size. */
export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
  bytes(): Promise<Uint8Array>;
}

/** Gives null when the user cancels. */
export type PickFile = (mimeTypes: string[]) => Promise<PickedFile | null>;

/** The share sheet on a phone, and a download in a browser. */
export type ShareFile = (name: string, mimeType: string, content: string | Uint8Array) => Promise<void>;
