import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView, TextInput, View } from 'react-native';
import { DateField, Dropdown, NumberField, Text } from '.';
import { TRANSLATIONS } from '../locales';
import { DialogProvider } from '../providers/DialogProvider';
import { ErrorBoundary } from '../providers/ErrorBoundary';
import { InLanguage } from '../providers/LocaleProvider';
import { loadFonts } from '../services/fonts';
import { Scroller } from './Scroller';

async function show(element, language = 'en') {
  await loadFonts();
  render(
    <InLanguage language={language}>
      <DialogProvider>{element}</DialogProvider>
    </InLanguage>,
  );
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
  if (Platform.OS === 'ios') await tap('OK');
  await tap('Clear From');
  expect(onChange.mock.calls).toEqual([['2026-03-31'], [undefined]]);
});

test('a dropdown gives its choice at once, and the focus only once its list has gone', async () => {
  const [onChange, onDone] = [jest.fn(), jest.fn()];
  const options = [{ value: 'c1', label: 'Najd Transport' }];
  View.prototype.measureInWindow.mockImplementation((report) => report(20, 200, 300, 48));
  await show(<Dropdown label="Customer" options={options} onChange={onChange} onDone={onDone} />);

  fireEvent.press(screen.getByRole('combobox'));
  fireEvent.press(screen.getByRole('option', { name: 'Najd Transport' }));
  expect(onChange.mock.calls).toEqual([['c1']]);
  expect(screen.queryByRole('option')).toBeNull();
  expect(onDone).not.toHaveBeenCalled();
  await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1), { timeout: 45_000 });
});

test('a number pad can be put away in the user’s language, and its problem is spoken', async () => {
  await show(<NumberField label="المبلغ" problem={{ code: 'required' }} />, 'ar');
  const { common, errors } = TRANSLATIONS.ar;
  expect(screen.getByLabelText('المبلغ').props).toMatchObject({
    enterKeyHint: 'done',
    inputAccessoryViewButtonLabel: common.done,
  });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[errors.required]]);
});

test.each([
  ['ar', '1A مع أحمد', '\u200F'],
  ['en', 'أحمد holds 1A', '\u200E'],
  ['en', 'Ahmed holds 1A', ''],
])('in %s, “%s” reads in the language’s direction', async (language, words, mark) => {
  await show(<Text>{words}</Text>, language);
  const drawn = screen.getByRole('text').children.join('');
  expect(drawn).toBe(Platform.OS === 'android' ? mark + words : words);
});

test('iOS is scrolled to a field that the keyboard hides, and to no other', async () => {
  const field = { measureLayout: (_content, report) => report(0, 500, 300, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  await show(<Scroller />);
  const scroller = screen.UNSAFE_getByType(ScrollView);

  for (const height of [700, 300])
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  expect(scroller.instance.scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 272 }]] : [],
  );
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
