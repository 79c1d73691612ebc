import type { Entry } from './entries';
import { isAction, type Gist } from './gist';

/** An answer may come a few messages after its question. */
const MOST_BETWEEN = 5;

const asks = ({ gist, line }: Entry): boolean =>
  gist.kind === 'request' || (gist.kind === 'command' && (line.voice.kind === 'message' || gist.saysMe));

/** "I'll send it", "Thursday", or the same thing by name. */
function isAbout(request: Gist, reply: Gist): boolean {
  if (reply.kind === 'detail') return true;
  if (!isAction(reply) || reply.kind === 'request' || (reply.direction !== 'i_owe' && reply.person)) return false;
  const namesNothing = reply.things.length === 0 && !reply.person;
  return reply.refersBack || namesNothing || reply.things.some((word) => request.things.includes(word));
}

function answer(request: Entry, later: Entry[]): void {
  const asker = request.line.voice.sender;
  for (const reply of later) {
    const { voice } = reply.line;
    if (reply.answers || voice.kind === 'own' || voice.sender === asker) continue;
    if (request.agreedBy !== undefined && request.agreedBy !== voice.sender) continue;
    const { gist } = reply;
    const refuses = gist.answer === 'no';
    // "Can't today, will do it tomorrow" agrees, for another day.
    const isOnTopic = refuses
      ? gist.refersBack && !!gist.day && gist.day !== request.gist.day
      : isAbout(request.gist, gist);
    if (refuses && !isOnTopic && request.agreedBy === undefined) request.isPromise = false;
    if (isOnTopic || gist.answer === 'yes') Object.assign(request, { agreedBy: voice.sender, isPromise: true });
    if (isOnTopic && gist.day) request.redatedBy = reply;
    if (isOnTopic || (gist.kind === 'chatter' && gist.answer === 'yes'))
      Object.assign(reply, { answers: request, isPromise: false });
    else if (isAction(gist)) return;
  }
}

/** "Actually, Thursday" from the same sender, or in answer to "when?", dates their last promise. */
function redate(promise: Entry, later: Entry[]): void {
  for (const reply of later) {
    if (reply.answers) continue;
    if (reply.line.voice.sender !== promise.line.voice.sender || reply.line.voice === promise.line.voice) {
      if (reply.isPromise) return;
    } else if (reply.gist.kind === 'detail' && reply.gist.day) {
      [promise.redatedBy, reply.answers] = [reply, promise];
    } else if (reply.isPromise) return;
  }
}

/** Makes a request and its "yes" one promise, by whoever agreed. A request that was refused is none. */
export function pairAnswers(entries: Entry[]): void {
  entries.forEach((entry, at) => {
    if (!entry.isPromise || entry.line.voice.kind === 'own') return;
    const later = entries.slice(at + 1, at + 1 + MOST_BETWEEN);
    if (asks(entry)) answer(entry, later);
    else redate(entry, later);
  });
}
