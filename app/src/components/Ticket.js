import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useLocale } from '../hooks/useLocale';
import { size, space } from '../styles/theme';
import { Card } from './Card';
import { Divider, Inline, Stack } from './Layout';
import { Pill } from './Pill';
import { Row } from './Row';
import { Text } from './Text';

/** A receipt or slip on the screen, from the same content as the printed one. */
export function Ticket({ ticket }) {
  const { t } = useLocale();
  const centred = (variant, text) =>
    Boolean(text) && (
      <Text variant={variant} align="center">
        {text}
      </Text>
    );
  return (
    <Card label={ticket.title}>
      <Stack gap="xs">
        {centred('section', ticket.heading)}
        {centred('secondary', ticket.letterhead.join('\n'))}
        {centred('label', ticket.title)}
      </Stack>
      {ticket.stamps.length > 0 && (
        <Inline style={styles.centred}>
          {ticket.stamps.map((stamp) => (
            <Pill key={stamp} label={stamp} tone="warning" />
          ))}
        </Inline>
      )}
      {ticket.sections.map(({ title, lines }, place) => (
        <Stack key={place} gap="sm">
          <Divider />
          {centred('label', title)}
          <Stack gap="xs">
            {lines.map((line, index) => (
              <Row key={index} {...line} />
            ))}
          </Stack>
        </Stack>
      ))}
      {ticket.qr && (
        <View accessible role="img" aria-label={t('print.qr')} style={styles.centred}>
          <QRCode value={ticket.qr} size={size.qr} />
        </View>
      )}
      {centred('secondary', ticket.footer)}
    </Card>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center', paddingVertical: space.sm },
});
