import { View } from 'react-native';
import { colors, fonts, size, surfaces, type } from '../styles/theme';
import { FieldFrame } from './FieldFrame';

export function DateField({ label, value, onChange, problem, optional }) {
  function change({ target }) {
    if (target.value || optional) onChange(target.value || undefined);
  }

  return (
    <FieldFrame label={label} problem={problem}>
      <View style={[surfaces.input, problem && surfaces.invalid]}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={Boolean(problem)}
          required={!optional}
          max="9999-12-31"
          value={value ?? ''}
          onChange={change}
          style={inputStyle}
        />
      </View>
    </FieldFrame>
  );
}

const inputStyle = {
  background: 'none',
  border: 0,
  color: colors.text,
  flex: 1,
  fontFamily: fonts.regular,
  fontSize: type.secondary.fontSize,
  minHeight: size.target,
  minWidth: 0,
  outline: 0,
  padding: 0,
};
