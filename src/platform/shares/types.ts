/** What other apps send through the system's share sheet. */
export interface IncomingShares {
  /** The text and links that wait, or an empty string. They stay until `clear`. */
  read(): string;
  clear(): void;
  /** A share can arrive with no resume, as in Split View. */
  onArrival(listener: () => void): void;
}
