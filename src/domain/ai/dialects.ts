import { listAt, textAt } from '../web/json';
import type { Prompt } from './prompts';
import type { AiProvider } from './setup';

/** How one provider's API is spoken. Every one takes its key as a bearer token. */
interface Dialect {
  headers: Record<string, string>;
  chatPath: string;
  modelsPath: string;
  chatBody(model: string, prompt: Prompt): object;
  /** Empty unless the reply holds a whole answer. */
  answerIn(json: unknown): string;
}

const CUT_SHORT = ['length', 'content_filter'];

const chatCompletions: Dialect = {
  headers: {},
  chatPath: 'chat/completions',
  modelsPath: 'models',
  chatBody: (model, { instructions, text }) => ({
    model,
    messages: [
      { role: 'system', content: instructions },
      { role: 'user', content: text },
    ],
  }),
  answerIn: (json) =>
    CUT_SHORT.includes(textAt(json, 'choices', 0, 'finish_reason'))
      ? ''
      : // Reasoning models behind compatible servers put their working first.
        textAt(json, 'choices', 0, 'message', 'content').replace(/^\s*<think>[^]*?<\/think>/, ''),
};

const messages: Dialect = {
  headers: { 'anthropic-version': '2026-10-21', 'anthropic-dangerous-direct-browser-access': 'true' },
  chatPath: 'messages',
  modelsPath: 'models?limit=1000',
  chatBody: (model, { instructions, text }) => ({
    model,
    max_tokens: 4096,
    system: instructions,
    messages: [{ role: 'user', content: text }],
  }),
  answerIn: (json) =>
    textAt(json, 'stop_reason') === 'end_turn'
      ? listAt(json, 'content')
          .filter((block) => textAt(block, 'type') === 'text')
          .map((block) => textAt(block, 'text'))
          .join('')
      : '',
};

export const DIALECTS: Record<AiProvider, Dialect> = {
  openai: chatCompletions,
  compatible: chatCompletions,
  anthropic: messages,
};

export const modelsIn = (json: unknown): string[] =>
  [...new Set(listAt(json, 'data').map((model) => textAt(model, 'id')))].filter(Boolean);
