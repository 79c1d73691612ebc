import { readMessage, type Question } from '@/domain/assistant/question';
import { indexPeople, parsePromise, type ParsedPromise } from '@/domain/capture';
import { dayOf } from '@/domain/time/days';
import type { Core } from '../core/types';

export type Meaning =
  { kind: 'question'; question: Question } | { kind: 'promise'; promise: ParsedPromise } | { kind: 'unclear' };

/** On the device, with no key. It changes nothing: a promise is only proposed. */
export async function understand(core: Core, text: string): Promise<Meaning> {
  const [state, now] = [core.state.getState(), core.now()];
  const question = readMessage(text, { ...state, today: dayOf(now) });
  if (question === 'unclear') return { kind: 'unclear' };
  if (question !== 'promise') return { kind: 'question', question };

  const context = { now, locale: state.locale, week: state.settings, people: indexPeople(state.people.values()) };
  return { kind: 'promise', promise: parsePromise(text, context) };
}
