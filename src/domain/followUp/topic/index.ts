import { tokenise } from '../../capture/grammar/tokens';
import { isBaseVerb } from '../../capture/words/englishVerbs';
import { directionOf, languageOf } from '../../common/text';
import type { Named } from '../addressee';
import { arabicWording } from './arabic';
import { englishWording } from './english';
import { inSecondPerson } from './englishYou';
import { mentionsIn } from './reader';
import type { Topic } from './types';

export { asGerund } from './gerund';
export { inUsersVoice } from './englishVoice';
export type { Topic } from './types';

/** Rewords a title, which the user wrote for themselves, for its reader. `you` is Arabic's attached pronoun. */
export function topicOf(title: string, reader: Named | undefined, you: string): Topic {
  const span = tokenise(title);
  const mentions = reader ? mentionsIn(span, reader) : [];
  const namesReader = mentions.length > 0;
  const isArabic = directionOf(title) === 'rtl' || (languageOf(title) === 'ar' && !isBaseVerb(span.first));
  return isArabic
    ? { ...arabicWording(span, mentions, you), language: 'ar', namesReader }
    : { ...englishWording(inSecondPerson(span, mentions)), language: 'en', namesReader };
}
