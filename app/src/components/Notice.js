import { StyleSheet, View } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { useWorkplace } from '../hooks/useWorkplace';
import { radius, space, tones } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

export function Notice({ tone = 'warning', title, message, actionLabel, onAction, busy }) {
  const { color, tint, icon } = tones[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.notice, { backgroundColor: tint }]}>
      <Inline gap="md">
        <Icon name={icon} color={color} />
        <Stack gap="none" grow>
          {Boolean(title) && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          <Text variant="secondary" tone={tone}>
            {message}
          </Text>
        </Stack>
      </Inline>
      {onAction && <Button kind="light" small label={actionLabel} busy={busy} onPress={onAction} />}
    </View>
  );
}

export function ClosedYearNotice() {
  const { t } = useLocale();
  const { readOnly } = useWorkplace();
  return readOnly && <Notice message={t('errors.fiscalYearClosed')} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, gap: space.sm, padding: space.md },
});
