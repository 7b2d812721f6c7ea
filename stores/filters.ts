import { create } from 'zustand';
import { NO_FILTER, type EventFilter } from '@lib/events/filter';

/** The chips and the legend, shared by Map and Explore. They last until the app is closed. */
export const useFilter = create<EventFilter>(() => NO_FILTER);

export const setFilter = (change: Partial<EventFilter>) => useFilter.setState(change);
export const clearFilter = () => setFilter(NO_FILTER);
