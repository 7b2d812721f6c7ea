import { SOURCES } from '@lib/model/sources';
import { createDevice } from '../../../support/device';

test('a detection is a hotspot wherever it is described, since "heat" reads as a heat wave', async () => {
  const device = createDevice();
  await device.monitor.refreshSource('firms', 'manual');
  const [{ title, description, stackName }] = device.hazards.events;
  for (const words of [title, description, stackName, SOURCES.firms.gives]) {
    expect(words).toContain('hotspot');
    expect(words).not.toMatch(/\bheat\b/i);
  }
});
