import { wrap } from 'comlink';

import type { WorkerApi } from './workerMain';

export const sqliteWorker = wrap<WorkerApi>(new Worker('/sqlite/worker.mjs', { type: 'module' }));
