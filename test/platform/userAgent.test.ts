jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '1.2.3' } } }));
jest.mock('@platform/services', () => ({ servicesOver: (http) => ({ http }) }));
jest.mock('@platform/readBlob', () => ({ readBlob: async (text) => text }));

const echoAgent = async (config) => ({ status: 200, data: config.headers.get('User-Agent'), headers: {}, config });

test.each([
  ['ops@example.org', 'api.weather.gov', 'Terrawake/1.2.3 (ops@example.org)'],
  ['ops@example.org', 'earthquake.usgs.gov', 'Terrawake/1.2.3'],
  [undefined, 'api.weather.gov', 'Terrawake/1.2.3'],
])('with the contact %s, %s is told %s', async (nwsContact, host, agent) => {
  jest.resetModules();
  require('expo-constants').default.expoConfig.extra = { nwsContact };
  require('axios').default.defaults.adapter = echoAgent;
  const { http } = require('../../platform/wiring').wiring;
  const { body } = await http.text(`https://${host}/`, { signal: new AbortController().signal });
  expect(body).toBe(agent);
});
