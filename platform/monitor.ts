import { createMonitor } from '@lib/sync/monitor';
import { wiring } from '@platform/wiring';

export const monitor = createMonitor(wiring);
