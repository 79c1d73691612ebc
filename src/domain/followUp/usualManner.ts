import type { Channel, DraftTone, FollowUp, Item, Language, Person } from '../records/types';

export interface UsualManner {
  tone: DraftTone;
  language: Language;
  channel: Channel | undefined;
}

/** As the user last wrote to this person. The first time, the promise's language and the address at hand. */
export function usualManner(habit: FollowUp | undefined, item: Item, person: Person | undefined): UsualManner {
  if (habit) return { tone: habit.tone, language: habit.language, channel: habit.channel };
  const channel = person?.phone ? 'whatsApp' : person?.email ? 'mail' : undefined;
  return { tone: 'friendly', language: item.language, channel };
}
