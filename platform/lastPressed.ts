import type { HostInstance } from 'react-native';

/** A phone does not say where a screen reader's focus is, but it is on whatever was pressed last. */
export const lastPressed: { view?: HostInstance } = {};
