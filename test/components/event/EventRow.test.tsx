import { render, screen } from '@testing-library/react-native';
import { EventRow } from '@components/event/EventRow';
import { report } from '../../support/events';

const volcano = (ongoing: boolean) => report('eonet:1', { type: 'volcano', ongoing, at: Date.parse('2024-12-15') });

test('a lasting eruption says when it began, in place of an age', () => {
  render(<EventRow event={volcano(true)} />);
  expect(screen.getByText(/Erupting since .*2024$/)).toBeTruthy();
  expect(screen.queryByLabelText(/ago$/)).toBeNull();

  screen.rerender(<EventRow event={volcano(false)} />);
  expect(screen.getByText(/^Volcano · \d+d\sago$/)).toBeTruthy();
  expect(screen.getByLabelText(/ago$/)).toBeTruthy();
});
