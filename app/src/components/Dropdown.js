import { latinDigits } from '@fuel-station/core/numbers.js';
import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown as Picker } from 'react-native-element-dropdown';
import { useLocale } from '../hooks/useLocale';
import { colors, radius, size, space, surfaces, textAlign, type } from '../styles/theme';
import { Direction } from './Direction';
import { Field } from './Field';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_ABOVE_OPTIONS = 8;
const NONE = '';

const searchable = (text) => latinDigits(text).trim().toLowerCase();

function Option({ label, selected }) {
  return (
    <Direction style={styles.optionFrame}>
      <View accessible role="option" aria-label={label} aria-selected={selected} style={styles.row}>
        <Text tone={selected ? 'accent' : undefined} grow>
          {label}
        </Text>
        {selected && <Icon name="checkmark" color={colors.accent} />}
      </View>
    </Direction>
  );
}

function Search({ text, onChange, isFruitless }) {
  const { t } = useLocale();
  return (
    <Direction style={styles.search}>
      <Field
        accessibilityLabel={t('common.search')}
        placeholder={t('common.search')}
        icon="search"
        hint={isFruitless && t('common.noMatches')}
        autoCorrect={false}
        value={text}
        onChangeText={onChange}
      />
    </Direction>
  );
}

export function Dropdown({ label, accessibilityLabel = label, options, value, ...props }) {
  const { onChange, problem, hint, placeholder, noneLabel, ref } = props;
  const { t, direction } = useLocale();
  const picker = useRef();
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const open = () => picker.current.open();
  useImperativeHandle(ref, () => ({ focus: open }));

  const all = noneLabel ? [{ value: NONE, label: noneLabel }, ...options] : options;
  const isLong = all.length > SEARCH_ABOVE_OPTIONS;
  const chosen = all.find((option) => option.value === (value ?? NONE));
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  // The picker writes into its rows, so it gets copies.
  const rows = (isOpen ? all : [])
    .filter((option) => searchable(option.label).includes(searchable(search)))
    .map((option) => ({ ...option }));

  function noteOpening() {
    Keyboard.dismiss();
    setSearch('');
    setOpen(true);
  }

  return (
    <FieldFrame label={label} problem={problem} hint={hint}>
      <Touchable
        label={accessibilityLabel}
        role="combobox"
        aria-expanded={isOpen}
        aria-invalid={Boolean(problem)}
        accessibilityHint={shown}
        onPress={open}
        style={[surfaces.input, isOpen && surfaces.focused, problem && surfaces.invalid]}
      >
        <Picker
          ref={picker}
          mode="modal"
          data={rows}
          labelField="label"
          valueField="value"
          value={chosen?.value}
          placeholder={shown}
          autoScroll={false}
          inverted={false}
          search={isLong}
          onFocus={noteOpening}
          onBlur={() => setOpen(false)}
          onChange={(option) => onChange(option.value === NONE ? undefined : option.value)}
          renderItem={(option, selected) => <Option label={option.label} selected={selected} />}
          renderInputSearch={() => (
            <Search text={search} onChange={setSearch} isFruitless={rows.length === 0} />
          )}
          renderRightIcon={() => null}
          flatListProps={{ accessibilityLabel }}
          selectedTextProps={{
            numberOfLines: 1,
            style: [styles.value, !chosen && styles.placeholder, { writingDirection: direction }],
          }}
          activeColor={colors.tint}
          backgroundColor={colors.scrim}
          containerStyle={[styles.list, isLong && styles.aboveKeyboard]}
          style={styles.picker}
        />
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  value: { ...type.body, flex: 1, textAlign: textAlign.start },
  placeholder: { color: colors.muted },
  list: {
    alignSelf: 'center',
    borderRadius: radius.bar,
    left: 0,
    maxHeight: '70%',
    maxWidth: '90%',
    overflow: 'hidden',
    width: size.dialog,
  },
  aboveKeyboard: { marginBottom: 'auto', marginTop: size.target },
  search: { padding: space.md },
  optionFrame: { paddingHorizontal: space.lg },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.sm, minHeight: size.button },
});
