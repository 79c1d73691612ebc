import { listAt, textAt, valueAt } from '../web/json';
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
  /** The model would not take on the text. */
  isDeclined(json: unknown): boolean;
}

const CUT_SHORT = ['length', 'model_length', 'content_filter', 'error'];

/** Content is text, or a list of parts, of which the model's thinking may be one. */
function textOf(content: unknown): string {
  const parts = listAt(content).filter((part) => textAt(part, 'type') === 'text');
  return textAt(content) || parts.map((part) => textAt(part, 'text')).join('');
}

const finishIn = (json: unknown): string => textAt(json, 'choices', 0, 'finish_reason');

const chatCompletions = (instructionsRole: 'developer' | 'system', options: object = {}): Dialect => ({
  headers: {},
  chatPath: 'chat/completions',
  modelsPath: 'models',
  chatBody: (model, { instructions, text }) => ({
    model,
    messages: [
      { role: instructionsRole, content: instructions },
      { role: 'user', content: text },
    ],
    ...options,
  }),
  answerIn: (json) =>
    CUT_SHORT.includes(finishIn(json))
      ? ''
      : // Reasoning models behind compatible servers put their working first.
        textOf(valueAt(json, 'choices', 0, 'message', 'content')).replace(/^\s*<think>[^]*?(<\/think>|$)/, ''),
  isDeclined: (json) => finishIn(json) === 'content_filter' || textAt(json, 'choices', 0, 'message', 'refusal') !== '',
});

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
  answerIn: (json) => (textAt(json, 'stop_reason') === 'end_turn' ? textOf(valueAt(json, 'content')) : ''),
  isDeclined: (json) => textAt(json, 'stop_reason') === 'refusal',
};

export const DIALECTS: Record<AiProvider, Dialect> = {
  openai: chatCompletions('developer', { store: false }),
  // Other servers know only the older role, and some refuse a field that they do not know.
  compatible: chatCompletions('system'),
  anthropic: messages,
};

/** The list is under `data`, or is the whole reply. */
export const modelsIn = (json: unknown): string[] =>
  [...new Set(listAt(valueAt(json, 'data') ?? json).map((model) => textAt(model, 'id')))].filter(Boolean);
