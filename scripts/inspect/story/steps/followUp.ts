import { z } from 'zod';
import { usualManner } from '@/domain/followUp/usualManner';
import { CHANNELS, DRAFT_TONES, LANGUAGES } from '@/domain/records/types';
import { draftMessage } from '@/i18n/wording/drafts';
import { wordsIn } from '@/services/core/words';
import { readDraftFacts } from '@/services/followUp/reading';
import { recordFollowUp } from '@/services/followUp/recording';
import { itemStep } from '../step';

const manner = {
  tone: z.enum(DRAFT_TONES).default('friendly'),
  language: z.enum(LANGUAGES).optional(),
  channel: z.enum(CHANNELS).default('copy'),
};

export const followUpSteps = {
  followUp: itemStep(manner, async ({ core, device }, id, { tone, channel, ...given }) => {
    const { chronicles, habit } = await readDraftFacts(core, [id]);
    const item = chronicles[0]?.item;
    if (!item) throw new Error('item: it was deleted');
    const state = core.state.getState();
    const reader = state.people.get(item.personId ?? '');
    const language = given.language ?? usualManner(habit, item, reader).language;
    device.output.draft = draftMessage(
      { words: wordsIn(state).in(language), tone, reader },
      chronicles,
      core.now(),
    ).body;
    device.lastUndo = await recordFollowUp(core, [id], { tone, language, channel });
  }),
};
