import type { Delivery } from '@/domain/integrations/deliveries';
import type { Http, HttpReply } from '@/platform/http/types';
import type { Core } from '../core/types';

export interface IntegrationNeeds {
  core: Core;
  http: Http;
  isOnline(): Promise<boolean>;
  randomBytes(count: number): Uint8Array;
}

/** Makes one call to a webhook or the bot. */
export type Receiver = (delivery: Delivery) => Promise<HttpReply | null>;
