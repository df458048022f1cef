import zip from 'lodash/zip';
import { StyleSheet } from 'react-native';
import { Divider, Inline, Row, Stack, Text } from '../../components';
import { useLocale } from '../../hooks';
import { colors, radius, space } from '../../styles/theme';

const BLANK = '—';

export function Facts({ facts }) {
  const known = facts.filter(({ value }) => value);
  return (
    known.length > 0 && (
      <Stack gap="xs" style={styles.table}>
        {known.map((fact) => (
          <Row key={fact.label} {...fact} />
        ))}
      </Stack>
    )
  );
}

/** This phone's copy of a record beside the server's, with what differs picked out. */
export function BothCopies({ mine, theirs }) {
  const { t } = useLocale();
  const pairs = zip(mine, theirs).filter((pair) => pair.some(({ value }) => value));
  return (
    <Stack gap="xs" style={styles.table}>
      <Inline equal>
        <Stack />
        <Text variant="label">{t('sync.mine')}</Text>
        <Text variant="label">{t('sync.theirs')}</Text>
      </Inline>
      <Divider />
      {pairs.map(([{ label, value }, other]) => {
        const look =
          value === other.value ? { variant: 'secondary' } : { variant: 'label', tone: 'bad' };
        return (
          <Inline key={label} role="group" aria-label={label} equal>
            <Text variant="secondary">{label}</Text>
            <Text {...look}>{value || BLANK}</Text>
            <Text {...look}>{other.value || BLANK}</Text>
          </Inline>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  table: { backgroundColor: colors.page, borderRadius: radius.input, padding: space.md },
});
