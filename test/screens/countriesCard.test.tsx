import { fireEvent, render, screen } from '@testing-library/react-native';
import { CountriesCard } from '@screens/eventDetail/CountriesCard';
import { report } from '../support/events';

const droughtIn = (...countries) => report('gdacs:a', { type: 'drought', footprint: { countries } });

test('more countries than a title names open as a list', () => {
  render(<CountriesCard event={droughtIn('AT', 'AL', 'FR')} />);
  expect(screen.toJSON()).toBeNull();
  screen.rerender(<CountriesCard event={droughtIn('AT', 'AL', 'FR', 'BE')} />);
  fireEvent.press(screen.getByLabelText('4 countries affected'));
  expect(screen.getByText('Albania, Austria, Belgium and France')).toBeOnTheScreen();
});
