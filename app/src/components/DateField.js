import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { colors, space, surfaces } from '../styles/theme';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// iOS reports each turn of the month wheel, and no tap on the day it opened at, so OK chooses.
function CalendarDialog({ title, start, onChoose, onClose }) {
  const { t, language } = useLocale();
  const [day, setDay] = useState(start);
  const ok = { label: t('common.ok'), onPress: () => onChoose(day) };
  return (
    <Dialog title={title} icon="calendar" actions={[ok]} onClose={onClose}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={language}
        themeVariant="light"
        accentColor={colors.accent}
        value={day}
        onValueChange={(_event, shown) => setDay(shown)}
        style={styles.calendar}
      />
    </Dialog>
  );
}

/** A day as YYYY-MM-DD, from the system's calendar. An `optional` one can be cleared. */
export function DateField({ label, value, onChange, problem, optional }) {
  const { t, date } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const canClear = optional && Boolean(value);
  const shown = value ? date(value) : t('common.choose');
  const start = moment(value).toDate();

  function choose(day) {
    setOpen(false);
    onChange(moment(day).format(moment.HTML5_FMT.DATE));
  }

  const calendar = { mode: 'date', value: start, onValueChange: (_event, day) => choose(day) };
  const open = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setOpen(true);

  return (
    <FieldFrame label={label} problem={problem}>
      <View style={[surfaces.input, canClear && styles.clearable, problem && surfaces.invalid]}>
        <Touchable label={label} accessibilityHint={shown} onPress={open} style={styles.day}>
          <Text color={value ? colors.text : colors.muted} numberOfLines={1} grow>
            {shown}
          </Text>
          {!canClear && <Icon name="calendar-outline" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close"
            tone="neutral"
            label={t('common.clear', { field: label })}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
      {isOpen && (
        <CalendarDialog
          title={label}
          start={start}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  clearable: { gap: space.none, paddingEnd: space.none },
  day: { alignItems: 'center', flex: 1, flexDirection: 'row' },
});
