export interface InboxFile {
  name: string;
  text: string;
}

/** The folder that the app shares with its iOS widgets, notification buttons and voice intents. */
export interface SharedFolder {
  /** Synchronous, so that its actions are queued ahead of all else that follows a launch or resume. */
  readInbox(): InboxFile[];
  removeFromInbox(name: string): void;
  /** Replaces the snapshot in one step, and has the widgets read it. */
  writeSnapshot(json: string): Promise<void>;
}
