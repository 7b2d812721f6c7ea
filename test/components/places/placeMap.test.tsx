import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { mapProvider } from '@platform/maps';
import { monitor } from '@platform/monitor';
import { PlaceMapScreen } from '@screens/PlaceMapScreen';
import { currentSettings } from '@stores/settings';

jest.mock('@components/ui/toast/showToast');
jest.mock('@platform/maps');

function open(params, ...under) {
  const routes = [...under, 'PlaceMap'].map((name) => ({ name }));
  const navigation = { isFocused: () => true, getState: () => ({ routes }), pop: jest.fn() };
  render(<PlaceMapScreen route={{ params }} navigation={navigation} />, { wrapper: NavigationContainer });
  return navigation;
}

const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

beforeEach(() => monitor.eraseAll());

test.each(['google', 'apple'])('the middle of the %s map is named and saved', async (provider) => {
  mapProvider.mockReturnValue(provider);
  const { pop } = open({ purpose: 'saved' }, 'Tabs', 'PlacePicker');
  const region = { latitude: 20.88, longitude: -156.68, latitudeDelta: 0.02, longitudeDelta: 0.01 };
  fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region);
  expect(screen.getByText('Lahaina')).toBeOnTheScreen();
  await press('Save this place');
  expect(currentSettings().savedPlaces).toMatchObject([{ name: 'Lahaina', lat: 20.88, lon: -156.68 }]);
  expect(pop).toHaveBeenCalledWith(2);
});

test('with no map key the bundled Earth zooms and is dragged both ways, across 180° too', async () => {
  mapProvider.mockReturnValue(undefined);
  const { pop } = open({ purpose: 'here', start: { lat: 0, lon: 179.9 } }, 'Tabs');
  await press('Zoom in');
  const moved = { translationX: -100, translationY: 50 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('spot-drag'), [
      { state: State.BEGAN, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...moved },
      { state: State.END, ...moved },
    ]),
  );
  await press('I am here');
  expect(currentSettings().manualLocation).toMatchObject({ lat: 0.2769, lon: -179.5462 });
  expect(pop).toHaveBeenCalledWith(1);
});
