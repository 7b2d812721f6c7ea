import type { BackgroundAccess } from '@lib/sync/selfCheck';

export const scheduleBackgroundChecks = async (): Promise<BackgroundAccess> => 'unsupported';
