import type { BackgroundAccess } from '@lib/alerts/selfCheck';

export const scheduleBackgroundChecks = async (): Promise<BackgroundAccess> => 'unsupported';
