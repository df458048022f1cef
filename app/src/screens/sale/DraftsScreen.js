import { mayChangeDraft } from '@fuel-station/core/phone/sales.js';
import { isDraft } from '@fuel-station/core/records/sheet.js';
import { Button, Card, EmptyState, Inline, Row, Screen, SyncPill } from '../../components';
import { useLocale, useUser } from '../../hooks';
import { useVoidDraft } from '../../hooks/sale/useVoidDraft';
import { useShiftNames } from '../../hooks/shift/useShiftNames';

export function DraftsScreen({ title, sheet, shiftId, navigation }) {
  const { t, moneyIn, time, inOneLine } = useLocale();
  const names = useShiftNames();
  const user = useUser();
  const voidDraft = useVoidDraft();
  const drafts = sheet.invoices.filter(isDraft);

  return (
    <Screen title={title} subtitle={names.point(sheet.shift.pointId)}>
      {drafts.length === 0 && (
        <EmptyState
          icon="bookmark-outline"
          title={t('sale.noDrafts')}
          hint={t('sale.noDraftsHint')}
          actionLabel={t('common.done')}
          onAction={navigation.goBack}
        />
      )}
      {drafts.map((draft) => (
        <Card
          key={draft.id}
          title={t('sale.draftOn', { meter: names.meter(draft.meterId) })}
          aside={<SyncPill state="draft" />}
        >
          <Row
            label={inOneLine([names.employee(draft.employeeId), time(draft.createdAt)])}
            value={draft.total && moneyIn(draft.total)}
          />
          {mayChangeDraft(user, draft) && (
            <Inline equal>
              <Button
                small
                kind="secondary"
                label={t('sale.void')}
                onPress={() => voidDraft(draft)}
              />
              <Button
                small
                label={t('common.continue')}
                onPress={() => navigation.navigate('NewSale', { shiftId, draftId: draft.id })}
              />
            </Inline>
          )}
        </Card>
      ))}
    </Screen>
  );
}
