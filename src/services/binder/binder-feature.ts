import { binderMigration } from '@/database/binder-tables';
import type { Feature } from '@/services/account/feature';

import { syncBinder } from './binder-sync';
import { binderWrite } from './binder-write';

export const binderFeature: Feature = {
  migrations: [binderMigration],
  writes: [binderWrite],
  handleEvent: (event, account) => event.type === 'binder:changed' && syncBinder(account),
  catchUp: syncBinder,
};
