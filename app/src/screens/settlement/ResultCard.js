import { decimal, isZero } from '@fuel-station/core/money.js';
import { SALE_TYPES } from '@fuel-station/core/records/fields.js';
import { SHORTAGE_OUTCOMES } from '@fuel-station/core/records/settlement.js';
import { hasMovements } from '@fuel-station/core/settlement/cash.js';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Field, Row, Segmented, Text } from '../../components';
import { useLocale } from '../../hooks';
import { useSettlementWords } from '../../hooks/settlement/useSettlementWords';
import { radius, space, tones } from '../../styles/theme';
import { toneOf } from './looks';

function Differences({ types }) {
  const { t, money, signedMoney } = useLocale();
  const isUsed = (kind) => kind === 'cash' || !Object.values(types[kind]).every(isZero);
  return SALE_TYPES.filter(isUsed).map((kind) => {
    const { counted, expected, difference } = types[kind];
    const sides = { counted: money(counted), expected: money(expected) };
    return (
      <Row
        key={kind}
        label={t(`common.saleTypes.${kind}`)}
        note={t(
          kind === 'credit' ? 'settlement.result.onAccount' : 'settlement.result.sides',
          sides,
        )}
        value={signedMoney(difference)}
        tone={isZero(difference) ? undefined : toneOf(difference)}
      />
    );
  });
}

function Verdict({ count }) {
  const { t } = useLocale();
  const words = useSettlementWords();
  const { netDifference } = count.figures;
  const tone = count.isFinal ? toneOf(netDifference) : 'neutral';
  const notes = [
    !count.isFinal && t('settlement.result.notFinal'),
    count.isFinal && decimal(netDifference).gt(0) && t('settlement.result.income'),
    count.isRevising &&
      t('settlement.result.was', { result: words.result(count.settlement.netDifference) }),
  ];
  return (
    <View style={[styles.verdict, { backgroundColor: tones[tone].tint }]}>
      <Text variant="strong" tone={tone} align="center">
        {words.verdict(netDifference)}
      </Text>
      <Text variant="title" tone={tone} align="center">
        {words.size(netDifference)}
      </Text>
      {notes.filter(Boolean).map((note) => (
        <Text key={note} variant="secondary" tone={tone} align="center">
          {note}
        </Text>
      ))}
    </View>
  );
}

export function ResultCard({ count }) {
  const { t } = useLocale();
  const { types, currencies, shortageOutcome } = count.figures;
  return (
    <Card title={t('slip.result')}>
      {count.isCounted ? (
        <>
          <Differences types={types} />
          {currencies.some(hasMovements) && (
            <Text variant="caption">{t('settlement.result.cashHint')}</Text>
          )}
          <Verdict count={count} />
        </>
      ) : (
        <Text variant="secondary">{t('settlement.result.notCounted')}</Text>
      )}
      {count.isEditing && count.isCounted && shortageOutcome && (
        <Segmented
          label={t('slip.outcome')}
          options={SHORTAGE_OUTCOMES.map((value) => ({
            value,
            label: t(`settlement.outcomes.${value}`),
          }))}
          value={shortageOutcome}
          onChange={(outcome) => count.set('shortageOutcome', outcome)}
        />
      )}
      {count.isRevising && (
        <>
          <Field
            label={t('settlement.revisionReason')}
            value={count.form.reason}
            problem={count.problems.reason}
            onChangeText={(reason) => count.set('reason', reason)}
          />
          <Button
            kind="quiet"
            small
            label={t('settlement.dropRevision.confirm')}
            onPress={count.dropRevision}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { borderRadius: radius.card, padding: space.md },
});
