/** The phone's own check of who is holding it: face, fingerprint or passcode. */
export interface OwnerCheck {
  isSetUp(): Promise<boolean>;
  passes(prompt: string): Promise<boolean>;
}
