import type { Instant } from '../../time/days';

/** A part of the captured text, by its offsets. */
export interface Stretch {
  start: number;
  end: number;
}

/** Who wrote some lines, and when. The lines of one message share one object. */
export interface Voice {
  /**
   * `own` is the user's note to themselves. `message` was written to someone. `label` has only a name before it, so it
   * is either a copied message or that person's task in some minutes.
   */
  kind: 'own' | 'message' | 'label';
  /** Null where the text does not say. */
  sender: string | null;
  /** Whom an e-mail greets. */
  addressee?: string;
  /** Its own stamp. */
  at?: Instant;
}

/** A line without its stamp, sender or bullet. */
export interface Line extends Stretch {
  voice: Voice;
  /** An `item` had a bullet. A `frame` is never a promise: a header, a signature, a quoted reply, a ticked box. */
  kind: 'prose' | 'item' | 'frame';
}
