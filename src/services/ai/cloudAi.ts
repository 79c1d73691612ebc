import { createStore, type StoreApi } from 'zustand/vanilla';
import { localValue } from '@/data/database/localValues';
import { DIALECTS, modelsIn } from '@/domain/ai/dialects';
import type { Prompt } from '@/domain/ai/prompts';
import { baseUrlOf, endpointOf, keyIn, type AiFault, type AiForm, type AiSetup } from '@/domain/ai/setup';
import { withoutUnseen } from '@/domain/common/text';
import { isSuccess } from '@/domain/web/https';
import type { Http } from '@/platform/http/types';
import type { Core } from '../core/types';
import { boundSecret } from '../integrations/boundSecret';

export type AiFailure = 'notSetUp' | 'keyRejected' | 'unavailable' | 'limited' | 'refused' | 'declined' | 'unusable';

type Failed = { failure: AiFailure };
type Connection = { setup: AiSetup; key: string };

type AiAnswer = { text: string } | { consentFor: string } | Failed;

export interface CloudAi {
  /** Counts the changes of setup. A failure says nothing about a later one. */
  edition: StoreApi<number>;
  readSetup(): Promise<AiSetup | null>;
  /** Gives the field at fault, or null once it is saved. */
  save(form: AiForm): Promise<AiFault | null>;
  remove(): Promise<void>;
  /** Sends the key alone, so it also shows whether the key works. */
  listModels(form: AiForm): Promise<{ models: string[] } | { fault: AiFault } | Failed>;
  /** Sends nothing without consent: it names the host to ask about, which comes back as `agreedHost`. */
  ask(prompt: Prompt, agreedHost?: string): Promise<AiAnswer>;
}

const TIMEOUT_MS = 30_000;
const storedSetup = localValue<AiSetup | null>('ai-setup', null);

function failureOf(status: number): AiFailure {
  if (status === 401) return 'keyRejected';
  if (status === 429) return 'limited';
  return status >= 500 || status === 408 ? 'unavailable' : 'refused';
}

export function createCloudAi(core: Core, http: Http): CloudAi {
  const storedKey = boundSecret(core.secrets, 'ai-key');
  const readSetup = (): Promise<AiSetup | null> => core.read(storedSetup.read);
  // Held in memory only, so that each start of the app asks again.
  let rewritesAgreedFor: string | null = null;
  const edition = createStore(() => 0);

  async function storeSetup(setup: AiSetup | null): Promise<void> {
    await core.write('app', ({ db }) => storedSetup.write(db, setup));
    edition.setState((count) => count + 1);
  }

  async function connectionFrom(form: AiForm): Promise<Connection | { fault: AiFault }> {
    const [baseUrl, typedKey] = [baseUrlOf(form), keyIn(form.key)];
    if (baseUrl === null) return { fault: 'baseUrl' };
    if (typedKey === null) return { fault: 'key' };
    const key = typedKey || ((await storedKey.readFor(baseUrl)) ?? '');
    // A server of the user's own may need no key.
    if (!key && form.provider !== 'compatible') return { fault: 'keyMissing' };
    return { key, setup: { provider: form.provider, baseUrl, model: withoutUnseen(form.model) } };
  }

  async function call({ setup, key }: Connection, path: string, body?: object): Promise<{ json: unknown } | Failed> {
    if (!core.state.getState().device.proUnlocked) return { failure: 'notSetUp' };
    const reply = await http({
      url: endpointOf(setup, path),
      headers: { ...DIALECTS[setup.provider].headers, ...(key && { authorization: `Bearer ${key}` }) },
      body: body && JSON.stringify(body),
      timeoutMs: TIMEOUT_MS,
    });
    if (!reply) return { failure: 'unavailable' };
    return isSuccess(reply.status) ? reply : { failure: failureOf(reply.status) };
  }

  return {
    edition,
    readSetup,

    async save(form) {
      const connection = await connectionFrom(form);
      if ('fault' in connection) return connection.fault;
      const { setup, key } = connection;
      if (!setup.model) return 'model';
      await storedKey.storeFor(setup.baseUrl, key);
      await storeSetup(setup);
      return null;
    },

    async remove() {
      rewritesAgreedFor = null;
      await storedKey.remove();
      await storeSetup(null);
    },

    async listModels(form) {
      const connection = await connectionFrom(form);
      if ('fault' in connection) return connection;
      const reply = await call(connection, DIALECTS[form.provider].modelsPath);
      if ('failure' in reply) return reply;
      const models = modelsIn(reply.json);
      return models.length ? { models } : { failure: 'unusable' };
    },

    async ask(prompt, agreedHost) {
      const setup = await readSetup();
      const key = setup && (await storedKey.readFor(setup.baseUrl));
      if (!setup || key === null) return { failure: 'notSetUp' };

      // A draft is on the screen already. A question takes promises along that are not, so it is shown every time.
      const { host } = new URL(setup.baseUrl);
      const isRewrite = prompt.purpose === 'rewrite';
      if (agreedHost !== host && !(isRewrite && rewritesAgreedFor === host)) return { consentFor: host };
      if (isRewrite) rewritesAgreedFor = host;

      const dialect = DIALECTS[setup.provider];
      const reply = await call({ setup, key }, dialect.chatPath, dialect.chatBody(setup.model, prompt));
      if ('failure' in reply) return reply;
      const text = dialect.answerIn(reply.json).trim();
      return text ? { text } : { failure: dialect.isDeclined(reply.json) ? 'declined' : 'unusable' };
    },
  };
}
