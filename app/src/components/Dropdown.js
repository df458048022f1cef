import { latinDigits } from '@fuel-station/core/numbers.js';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown as Picker } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../hooks/useLocale';
import { colors, radius, size, space, surfaces, textAlign, textScale, type } from '../styles/theme';
import { Direction } from './Direction';
import { Field } from './Field';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_ABOVE_OPTIONS = 8;
const NONE = '';
// The picker does not say when its window has gone. Until then Android raises no keyboard for the
// screen beneath, and iOS shows no other list.
const CLOSING_MS = Platform.select({ web: 0, default: 250 });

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

/**
 * The picker takes any screen of low density for a tablet, and there squeezes its list into the
 * room below the field. So the list has a place of its own, above the keyboard if it has a search.
 */
function useListPlace(count) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const highest = insets.top + space.xl;
  const centred = Math.max(highest, (height - count * size.button) / 2);
  const top = count > SEARCH_ABOVE_OPTIONS ? highest : centred;
  return {
    position: 'absolute',
    left: undefined,
    top,
    maxHeight: height - top - insets.bottom - space.xl,
    width: Math.min(size.dialog, width - 2 * space.gutter),
  };
}

/** `onDone` follows a choice once the list has gone, which is when focus can move on. */
export function Dropdown({ label, accessibilityLabel = label, options, value, ...props }) {
  const { onChange, onDone, problem, hint, placeholder, noneLabel, ref } = props;
  const { t, direction } = useLocale();
  const picker = useRef();
  const closing = useRef();
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const open = () => picker.current.open();
  useImperativeHandle(ref, () => ({ focus: open }));
  useEffect(() => () => clearTimeout(closing.current), []);

  const all = noneLabel ? [{ value: NONE, label: noneLabel }, ...options] : options;
  const isLong = all.length > SEARCH_ABOVE_OPTIONS;
  const place = useListPlace(all.length);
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

  function choose(option) {
    onChange(option.value === NONE ? undefined : option.value);
    if (onDone) closing.current = setTimeout(onDone, CLOSING_MS);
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
          onChange={choose}
          renderItem={(option, selected) => <Option label={option.label} selected={selected} />}
          renderInputSearch={() => (
            <Search text={search} onChange={setSearch} isFruitless={rows.length === 0} />
          )}
          renderRightIcon={() => null}
          flatListProps={{ accessibilityLabel }}
          selectedTextProps={{
            numberOfLines: 1,
            maxFontSizeMultiplier: textScale.content,
            style: [styles.value, !chosen && styles.placeholder, { writingDirection: direction }],
          }}
          activeColor={colors.tint}
          backgroundColor={colors.scrim}
          containerStyle={[styles.list, place]}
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
  list: { alignSelf: 'center', borderRadius: radius.bar, overflow: 'hidden' },
  search: { padding: space.md },
  optionFrame: { paddingHorizontal: space.lg },
  row: { alignItems: 'center', flexDirection: 'row', gap: space.sm, minHeight: size.button },
});
