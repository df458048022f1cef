import { Button, Card, EmptyState, Grid, IconButton, Notice, Screen, Tile } from '../../components';
import { useAction, useLocale, useSync, useUser, useUserName } from '../../hooks';
import { useContextChoice } from '../../hooks/setup/useContextChoice';
import { useSignOut } from '../../hooks/setup/useSignOut';

function ChoiceCard({ title, rows, chosenId, onChoose, describe }) {
  return (
    <Card title={title}>
      <Grid role="radiogroup" aria-label={title} gap="sm">
        {rows.map((row) => (
          <Tile
            key={row.id}
            compact
            selected={row.id === chosenId}
            onPress={() => onChoose(row.id)}
            {...describe(row)}
          />
        ))}
      </Grid>
    </Card>
  );
}

function Choices({ companies, branches, fiscalYears, chosen, choose }) {
  const { t, name, years } = useLocale();
  return (
    <>
      <ChoiceCard
        title={t('common.company')}
        rows={companies}
        chosenId={chosen.companyId}
        onChoose={(companyId) => choose({ companyId })}
        describe={(company) => ({ title: name(company), icon: 'business-outline' })}
      />
      <ChoiceCard
        title={t('common.branch')}
        rows={branches}
        chosenId={chosen.branchId}
        onChoose={(branchId) => choose({ branchId })}
        describe={(branch) => ({ title: name(branch), icon: 'location-outline' })}
      />
      {fiscalYears.length === 0 ? (
        <Notice message={t('context.noYears')} />
      ) : (
        <ChoiceCard
          title={t('common.fiscalYear')}
          rows={fiscalYears}
          chosenId={chosen.fiscalYearId}
          onChoose={(fiscalYearId) => choose({ fiscalYearId })}
          describe={(year) => ({
            title: years(year),
            subtitle: t(year.closed ? 'context.closedYear' : 'context.openYear'),
            icon: year.closed ? 'lock-closed-outline' : 'calendar-outline',
          })}
        />
      )}
    </>
  );
}

export function ContextScreen() {
  const { t, inOneLine } = useLocale();
  const { role } = useUser();
  const userName = useUserName();
  const signOut = useSignOut();
  const { refreshMaster } = useSync();
  const refresh = useAction(refreshMaster);
  const { enter, ...choice } = useContextChoice();
  return (
    <Screen
      title={t('context.title')}
      subtitle={inOneLine([userName, t(`common.roles.${role}`)])}
      actions={<IconButton icon="log-out-outline" label={t('home.switchUser')} onPress={signOut} />}
      onRefresh={refreshMaster}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!choice.chosen.fiscalYearId}
          onPress={enter}
        />
      }
    >
      {choice.companies.length > 0 ? (
        <Choices {...choice} />
      ) : (
        <EmptyState
          icon="business-outline"
          title={t('context.noBranches')}
          hint={t('context.noBranchesHint')}
          actionLabel={t('sync.refreshMaster')}
          onAction={refresh.run}
        />
      )}
    </Screen>
  );
}
