/** Hands text to other apps. Each call rejects when the device cannot do it. */
export interface Messaging {
  copy(text: string): Promise<void>;
  /** Opens the app that owns the link's scheme. A browser cannot tell when there is none. */
  open(url: string): Promise<void>;
  /** False when the user is known to have closed the share sheet. Android does not tell. */
  share(text: string): Promise<boolean>;
}
