import { serveWorld, syncResult } from './commandProcess';

const served = serveWorld();

test('devices 25 hours apart get the same events, news, coasts and alerts', async () => {
  const flags = [...served.flags, '--place', 'Honolulu=21.31,-157.86', '--alerts', 'severe'];
  const [ahead, behind] = await Promise.all(
    ['Pacific/Kiritimati', 'Pacific/Pago_Pago'].map((TZ) => syncResult(flags, { TZ })),
  );
  expect(ahead.sources.filter(({ status }) => status !== 'ok')).toEqual([]);
  expect(ahead.notifications).not.toEqual([]);
  expect(ahead).toEqual(behind);
}, 60_000);
