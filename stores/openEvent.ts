import { create } from 'zustand';
import type { HazardEvent } from '@lib/events/model';

/** The event whose sheet is up, as it was when it was opened. */
export const useOpenEvent = create<{ event?: HazardEvent }>(() => ({}));

export const openEvent = (event: HazardEvent) => useOpenEvent.setState({ event });
export const closeEvent = () => useOpenEvent.setState({ event: undefined });
