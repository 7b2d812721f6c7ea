import { useStore } from 'zustand';
import type { Settings } from '@lib/settings/settings';
import { monitor } from '@platform/monitor';

export const useSettings = () => useStore(monitor.settings.store, ({ value }) => value);

export const useSetting = <Key extends keyof Settings>(key: Key) =>
  useStore(monitor.settings.store, ({ value }) => value[key]);

export const currentSettings = monitor.settings.get;

export const { changeSettings } = monitor;
