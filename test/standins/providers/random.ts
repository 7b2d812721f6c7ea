/** Numbers from 0 to 1 that are the same on every run. */
export function seededRandom(seed: number) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}
