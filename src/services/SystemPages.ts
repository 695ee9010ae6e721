export type SystemPage = 'appSettings' | 'lockSettings' | 'subscriptions';

export interface SystemPages {
  /** Leaves the app for the nearest page that the system lets an app open. */
  open(page: SystemPage): Promise<void>;
}
