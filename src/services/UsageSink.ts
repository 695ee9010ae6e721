import type { UsageFact } from '../types/usage';

export interface UsageBatch {
  installId: string;
  events: (UsageFact & { createdAt: string })[];
}

export interface UsageSink {
  /** Resolves once the batch is accepted. Otherwise it is sent again later. */
  send(batch: UsageBatch): Promise<void>;
}
