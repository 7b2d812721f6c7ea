import { create } from 'zustand';
import { wiring } from '@platform/wiring';

const useClock = create(() => ({ now: wiring.now() }));

export const tick = () => useClock.setState({ now: wiring.now() });

/** Redraws its component every minute, so call it in the smallest one that shows a time. */
export const useNow = () => useClock(({ now }) => now);

/** For wording a fixed date, which needs no redraw as time passes. */
export const currentTime = () => wiring.now();
