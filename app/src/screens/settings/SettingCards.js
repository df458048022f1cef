import { Card, Icon, Inline, Row, Segmented, Stack, Text } from '../../components';
import { SETTING_CHOICES } from '../../config/settings';
import { useLocale, useSettings } from '../../hooks';

/** A setting with a few fixed values. Without `onSave` it is only shown. */
export function ChoiceCard({ setting, hint, onSave }) {
  const { t } = useLocale();
  const value = useSettings()[setting];
  const title = t(`settings.${setting}.title`);
  const labelOf = (choice) => t(`settings.${setting}.${choice}`);
  if (!onSave) {
    return (
      <Card>
        <Row label={title} value={labelOf(value)} />
      </Card>
    );
  }
  return (
    <Card title={title}>
      <Segmented
        label={title}
        options={SETTING_CHOICES[setting].map((one) => ({ value: one, label: labelOf(one) }))}
        value={value}
        onChange={(chosen) => onSave({ [setting]: chosen })}
      />
      {hint && <Text variant="secondary">{hint}</Text>}
    </Card>
  );
}

export function LinkCard({ title, value, onPress }) {
  return (
    <Card label={title} onPress={onPress}>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">{value}</Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" />}
      </Inline>
    </Card>
  );
}
