import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, Text } from '.';
import { DialogProvider } from '../providers/DialogProvider';
import { ErrorBoundary } from '../providers/ErrorBoundary';
import { InLanguage } from '../providers/LocaleProvider';
import { loadFonts } from '../services/fonts';

function InEnglish({ children }) {
  return (
    <InLanguage language="en">
      <DialogProvider>{children}</DialogProvider>
    </InLanguage>
  );
}

async function show(element) {
  await loadFonts();
  render(element, { wrapper: InEnglish });
}

const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a date field gives the day that the calendar showed, and can be cleared', async () => {
  const onChange = jest.fn();
  await show(<DateField label="From" value="2026-03-09" optional onChange={onChange} />);
  await tap('From');
  const calendar =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(calendar.value).toEqual(new Date(2026, 2, 9));

  await act(async () => calendar.onValueChange({}, new Date(2026, 2, 31, 23, 59)));
  await tap('Clear From');
  expect(onChange.mock.calls).toEqual([['2026-03-31'], [undefined]]);
});

test('a screen that crashes says so, and comes back on a retry', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const Flaky = jest.fn(() => {
    throw new Error('no such meter');
  });
  await show(
    <ErrorBoundary>
      <Flaky />
    </ErrorBoundary>,
  );
  expect(screen.getByText(/no such meter/)).toBeOnTheScreen();

  Flaky.mockReturnValue(<Text>Back again</Text>);
  await tap('Try again');
  expect(screen.getByText('Back again')).toBeOnTheScreen();
});
