import {fireEvent, render, screen} from '@testing-library/react-native';
import {TimeWheel} from '../../../src/device/TimeWheel';

jest.mock('react-native-date-picker', () => require('react-native').View);

const onChange = jest.fn();

function renderWheel(isoTime) {
  render(
    <TimeWheel
      label="Start"
      value={new Date(isoTime)}
      minuteInterval={15}
      onChange={onChange}
    />,
  );
  return screen.getByLabelText('Start');
}

test.each([
  ['2027-01-14T10:00:00Z', 0],
  ['2027-03-28T00:59:59Z', 0],
  ['2027-03-28T01:00:00Z', 60],
  ['2027-06-10T23:30:45Z', 60],
])('displays %s with a UTC offset of %i minutes', (isoTime, expected) => {
  expect(renderWheel(isoTime)).toHaveProp('timeZoneOffsetInMinutes', expected);
});

test('reports the selected time', () => {
  const selectedTime = new Date('2027-06-10T10:15:00Z');
  fireEvent(renderWheel('2027-06-10T10:00:00Z'), 'dateChange', selectedTime);
  expect(onChange).toHaveBeenCalledWith(selectedTime);
});
