/** A `TextReader` shows nothing. It reads one picture while it is rendered, and calls one of the two back. */
export interface TextReaderProps {
  /** The picture's file, in base64. */
  picture: string;
  onRead(lines: string[]): void;
  onFailure(error: unknown): void;
}
