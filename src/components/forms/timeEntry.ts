import type { TimeContext } from '@/domain/capture/typedTime';
import type { ClockTime } from '@/domain/time/days';

/** A time that is being chosen. While `time` is null, any `typed` text was not understood. */
export interface TimeEntry {
  time: ClockTime | null;
  typed?: string;
}

export const isUnread = ({ time, typed = '' }: TimeEntry): boolean => time === null && typed.trim() !== '';

export interface TimeFieldProps {
  entry: TimeEntry;
  onChange: (entry: TimeEntry) => void;
  onSubmit: () => void;
  context: TimeContext;
  /** It is all that its sheet asks for. */
  alone?: boolean;
}
