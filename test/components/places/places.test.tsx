import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useEnableAlerts } from '@components/alerts/useEnableAlerts';
import { addPlace, removePlace } from '@components/places/changePlaces';
import { WhereAmI } from '@components/places/WhereAmI';
import { showToast } from '@components/ui/toast/showToast';
import { readPosition } from '@platform/location';
import { monitor } from '@platform/monitor';
import { wiring } from '@platform/wiring';
import { ChooseWhere } from '@screens/nearby/ChooseWhere';
import { followDevice, renamePlace } from '@stores/places';
import { changeSettings, currentSettings } from '@stores/settings';

jest.mock('@components/ui/toast/showToast');
jest.mock('@platform/location');
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));

const TOWNS = ['A', 'B', 'C', 'D', 'E', 'F'].map((name, lat) => ({ name, lat, lon: 20 }));
const lastToast = () => showToast.mock.lastCall[0];
const savedNames = () =>
  currentSettings()
    .savedPlaces.map(({ name }) => name)
    .join('');

beforeEach(() => monitor.eraseAll());

test('a late fix does not replace a town chosen meanwhile, and a fix asked for afterwards does', async () => {
  let arrive;
  readPosition.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  const following = followDevice();
  await changeSettings({ manualLocation: TOWNS[0] });
  arrive({ lat: 14.6, lon: 121 });
  await following;
  expect(currentSettings().manualLocation).toBe(TOWNS[0]);
  await followDevice();
  expect(currentSettings()).toMatchObject({ manualLocation: undefined, lastPosition: { lat: 14.6 } });
});

test('a typed "Where I am" can be cleared', async () => {
  await changeSettings({ manualLocation: TOWNS[0] });
  render(<WhereAmI />);
  await act(async () => fireEvent.press(screen.getByText('Clear A')));
  expect(currentSettings().manualLocation).toBeUndefined();
});

test('Undo brings back the fifth place, and says why not once another has taken its room', async () => {
  await changeSettings({ savedPlaces: TOWNS.slice(0, 5) });
  removePlace(TOWNS[4]);
  lastToast().action.run();
  expect(savedNames()).toBe('ABCDE');

  removePlace(TOWNS[4]);
  const undo = lastToast().action.run;
  addPlace(TOWNS[5]);
  undo();
  expect([savedNames(), lastToast().title]).toEqual(['ABCDF', 'No room for E']);
});

test('adding a place and turning alerts on are confirmed', async () => {
  jest.spyOn(wiring.scheduler, 'permission').mockResolvedValue('granted');
  addPlace(TOWNS[0]);
  expect(lastToast().title).toBe('A saved');
  await renderHook(useEnableAlerts).result.current();
  expect(lastToast()).toMatchObject({ title: 'Alerts are on', detail: 'They cover A.' });
  addPlace(TOWNS[1]);
  expect(lastToast().title).toBe('Alerts now cover B');
});

test('a renamed place keeps its turn, and its name when it is added again', async () => {
  await changeSettings({ savedPlaces: TOWNS.slice(0, 3) });
  await renamePlace(TOWNS[1], 'X');
  addPlace(TOWNS[1]);
  expect([savedNames(), lastToast().title]).toEqual(['AXC', 'Already saved as X']);
});

test('Nearby’s place search scrolls in the room that the keyboard leaves', () => {
  render(<ChooseWhere />);
  const avoider = screen.UNSAFE_getByType(KeyboardAvoidingView);
  expect(avoider.props.behavior).toBe('padding');
  expect(avoider.findByType(ScrollView).findAllByType(WhereAmI)).toHaveLength(1);
});
