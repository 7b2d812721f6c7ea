const ZONE_OR_RANGE = /^([A-Z]{2}[ZC])?(\d{3})(?:>(\d{3}))?$/;
const MAX_ZONES = 2000;

/** Reads a code such as `HIZ001-006>007-300134-`, which ends in a day and time. Undefined if any part is spoilt. */
export function readZones(code: string): string[] | undefined {
  const parts = code.replace(/\s/g, '').split('-').filter(Boolean);
  if (/^\d{6}$/.test(parts.at(-1) ?? '')) parts.pop();

  const zones: string[] = [];
  let prefix: string | undefined;
  for (const part of parts) {
    const [, state, first, last = first] = ZONE_OR_RANGE.exec(part) ?? [];
    prefix = state ?? prefix;
    if (!prefix || !first || Number(last) < Number(first) || zones.length > MAX_ZONES) return undefined;
    for (let zone = Number(first); zone <= Number(last); zone++) zones.push(prefix + String(zone).padStart(3, '0'));
  }
  return [...new Set(zones)];
}
