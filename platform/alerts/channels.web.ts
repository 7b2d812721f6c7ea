import type { Channel } from '@lib/sync/selfCheck';

export const readChannels = async (): Promise<Channel[]> => [];
