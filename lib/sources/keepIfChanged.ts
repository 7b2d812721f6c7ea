import type { Turn } from './adapter';

/** An equal memory stays the same object, so that nothing is rebuilt, merged or written again. For small memories. */
export function keepIfChanged<Memory>(turn: Turn<Memory>, next: Memory): void {
  turn.keep(JSON.stringify(next) === JSON.stringify(turn.memory) ? turn.memory : next);
}
