import { linesFromTsv } from '@/domain/scan/lines';
import type { TextReaderProps } from './types';

/** What the reader page answers, as JSON. */
export type ReaderReply = { tsv: string } | { error: string };

export function passOnReply(json: string, { onRead, onFailure }: TextReaderProps): void {
  const reply = JSON.parse(json) as ReaderReply;
  if ('tsv' in reply) onRead(linesFromTsv(reply.tsv));
  else onFailure(new Error(reply.error));
}
