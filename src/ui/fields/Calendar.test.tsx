import { fireEvent, render, screen } from '@testing-library/react-native';
import { Calendar } from './Calendar';

test('gives the day that was tapped where Intl writes midnight as 24:00, as Hermes does', () => {
  const { DateTimeFormat } = Intl;
  const inZone = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hour12: undefined, hourCycle: 'h24' }),
    );
  const onPick = jest.fn();
  render(<Calendar date="2027-01-06" weekStart={1} onPick={onPick} />);
  fireEvent.press(screen.getByLabelText('15'));
  expect(onPick.mock.calls).toEqual([['2027-01-15']]);
  // In UTC the day would be right even so.
  expect(inZone).not.toHaveBeenCalled();
});
