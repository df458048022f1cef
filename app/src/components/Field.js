import { use, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { TextScaleContext } from '../providers/contexts';
import { colors, fonts, size, surfaces, type } from '../styles/theme';
import { IconButton } from './Button';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

/** `leftToRight` is for numbers and addresses, which keep their order in every language. */
export function Field({ label, accessibilityLabel = label, problem, hint, style, ...props }) {
  const { icon, suffix, button, large, leftToRight, onFocus, onBlur, value, ...input } = props;
  const { direction } = useLocale();
  const [focused, setFocused] = useState(false);
  const flow = {
    textAlign: direction === 'rtl' ? 'right' : 'left',
    writingDirection: leftToRight ? 'ltr' : direction,
  };
  const noteFocus = (isFocused, listener) => (event) => {
    setFocused(isFocused);
    listener?.(event);
  };

  return (
    <FieldFrame label={label} problem={problem} hint={hint} style={style}>
      <View
        style={[
          surfaces.input,
          button && styles.withButton,
          focused && surfaces.focused,
          problem && surfaces.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={accessibilityLabel}
          aria-invalid={Boolean(problem)}
          maxFontSizeMultiplier={use(TextScaleContext)}
          disableFullscreenUI
          placeholderTextColor={colors.muted}
          value={value ?? ''}
          onFocus={noteFocus(true, onFocus)}
          onBlur={noteFocus(false, onBlur)}
          style={[styles.input, large && styles.large, flow]}
          {...input}
        />
        {Boolean(suffix) && <Text variant="secondary">{suffix}</Text>}
        {button}
      </View>
    </FieldFrame>
  );
}

/** Keeps the text as it was typed, in any digits. Core's `parseNumber` reads it. */
export function NumberField({ enterKeyHint = 'done', ...props }) {
  const { t } = useLocale();
  return (
    <Field
      inputMode="decimal"
      autoComplete="off"
      enterKeyHint={enterKeyHint}
      // The number pads of iOS have no return key, and the button in its place is English unless named.
      inputAccessoryViewButtonLabel={t(enterKeyHint === 'done' ? 'common.done' : 'common.continue')}
      selectTextOnFocus
      leftToRight
      {...props}
    />
  );
}

/** For usernames, addresses and serials, which a keyboard must not correct. */
export function ExactField(props) {
  return <Field autoCapitalize="none" autoCorrect={false} leftToRight {...props} />;
}

export function PasswordField(props) {
  const { t } = useLocale();
  const [shown, setShown] = useState(false);
  return (
    <ExactField
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      button={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'common.hideTyping' : 'common.showTyping')}
          tone="neutral"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    minHeight: size.target,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
  large: { fontFamily: fonts.bold, fontSize: type.title.fontSize },
  withButton: { paddingEnd: 0 },
});
