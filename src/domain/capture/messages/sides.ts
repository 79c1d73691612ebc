import type { Direction } from '../../records/types';
import type { ParsedPromise } from '../types';
import type { Entry } from './entries';
import type { Reader } from './reader';
import { isUser, partyNamed, type Party } from './speakers';

type Sides = Party & Pick<ParsedPromise, 'direction' | 'directionGuessed'>;

const NO_ONE: Party = { person: null, personFound: null, personChoices: [] };

const sides = (direction: Direction, party: Party, directionGuessed = false): Sides => ({
  direction,
  directionGuessed,
  ...party,
});

/** Whose task the words are, as their writer means them. */
function doerOf({ gist, line, sharesDoerOf, agreedBy }: Entry, reading: Sides): 'writer' | 'reader' | 'another' {
  const { kind, saysMe } = sharesDoerOf?.gist ?? gist;
  // In minutes, "Tom: update the log" is Tom's task. In a chat, it is what Tom asks for.
  const isAsked = line.voice.kind === 'message' || saysMe || agreedBy !== undefined;
  if (kind === 'request' || (kind === 'command' && isAsked)) return 'reader';
  const isTask = line.voice.kind === 'label' && kind !== 'pledge';
  return reading.direction === 'i_owe' || isTask || (!reading.person && kind !== 'pledge') ? 'writer' : 'another';
}

/**
 * Turns a reading, in which "I" is the writer, into the user's own view of it. `partner` is whom the user was
 * talking to.
 */
export function sidesOf(entry: Entry, reading: Sides, partner: string | undefined, reader: Reader): Sides {
  const { direction, directionGuessed, person, personFound, personChoices } = reading;
  const { agreedBy, gist, line, topic } = entry;
  const { kind, sender } = line.voice;
  const namesUser = !!person && !person.id && isUser(person.name, reader);
  const mentioned = namesUser ? NO_ONE : { person, personFound, personChoices };
  const namedOr = (name: string | null | undefined, otherwise: Party): Party =>
    name ? partyNamed(name, reader) : otherwise;

  if (kind === 'own') {
    if (topic === 'waiting' && gist.kind !== 'pledge') return sides('owed_to_me', mentioned);
    // "I'll send you…" may be a message that was pasted.
    return sides(
      namesUser ? 'i_owe' : direction,
      mentioned,
      directionGuessed || (gist.saysYou && gist.kind === 'pledge' && !person),
    );
  }
  const isMine = sender !== null && isUser(sender, reader);
  const otherEnd = isMine ? partner : sender;
  // "Mum: birthday present" may be the user's own note about her.
  const isTopic = kind === 'label' && line.kind === 'prose' && gist.kind === 'thing';
  switch (doerOf(entry, reading)) {
    case 'another':
      if (namesUser) return sides('i_owe', namedOr(otherEnd, NO_ONE));
      return sides('owed_to_me', person || isMine ? mentioned : namedOr(sender, NO_ONE));
    case 'writer':
      if (!isMine) return sides('owed_to_me', namedOr(sender, NO_ONE), sender === null || isTopic);
      return sides('i_owe', mentioned.person && !gist.saysYou ? mentioned : namedOr(partner, mentioned));
    case 'reader':
      if (agreedBy && !isUser(agreedBy, reader)) return sides('owed_to_me', partyNamed(agreedBy, reader));
      // In a group, a request may be put to someone else. Until the user's name is known, it may be theirs.
      if (gist.addressee && !agreedBy && reader.ownNames.length + Number(isMine) > 0 && !isUser(gist.addressee, reader))
        return sides('owed_to_me', partyNamed(gist.addressee, reader));
      return sides(isMine ? 'owed_to_me' : 'i_owe', namedOr(otherEnd, isMine ? mentioned : NO_ONE), sender === null);
  }
}
