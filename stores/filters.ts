import { NO_FILTER, type EventFilter } from '@lib/events/filter';
import type { HazardType } from '@lib/model/event';
import { withMember } from '@lib/settings/settings';
import { createScreenStore } from './screenState';

/** The chips and the legend, shared by Map and Explore. They last until the app is closed. */
export const useFilter = createScreenStore<EventFilter>(NO_FILTER);

export const setFilter = (change: Partial<EventFilter>) => useFilter.setState(change);
export const toggleType = (type: HazardType) =>
  useFilter.setState(({ types }) => ({ types: withMember(types, type, !types.includes(type)) }));
export const clearFilter = () => setFilter(NO_FILTER);
