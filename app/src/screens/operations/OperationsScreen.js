import { OPERATION_TYPES } from '@fuel-station/core/operations/query.js';
import { MAX_CODE_LENGTH } from '@fuel-station/core/records/fields.js';
import { useEffect, useRef, useState } from 'react';
import { Button, Card, Chips, EmptyState, Field, List, Screen } from '../../components';
import { useIsWide, useLocale, useWorkplace } from '../../hooks';
import { useOperationActions } from '../../hooks/operations/useOperationActions';
import { useOperationFilters } from '../../hooks/operations/useOperationFilters';
import { useOperations } from '../../hooks/operations/useOperations';
import { FilterFields } from './FilterFields';
import { ListEnd } from './ListEnd';
import { OperationCard } from './OperationCard';

const SCREENS_DRAWN = 7;

function SearchAndType({ chosen, choose, typed, setTyped }) {
  const { t } = useLocale();
  const types = OPERATION_TYPES.map((value) => ({ value, label: t(`operations.types.${value}`) }));
  return (
    <>
      <Field
        icon="search"
        accessibilityLabel={t('common.search')}
        placeholder={t('operations.searchHint')}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_CODE_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <Chips
        label={t('operations.type')}
        multiple
        options={types}
        value={[chosen.entity]}
        onChange={(entities) => choose('entity', entities.at(-1))}
      />
    </>
  );
}

function FiltersButton({ chosen: { entity, ...others }, isOpen, onPress }) {
  const { t } = useLocale();
  const count = Object.values(others).filter(Boolean).length;
  return (
    <Button
      small
      kind="quiet"
      icon={isOpen ? 'chevron-up' : 'funnel-outline'}
      label={t(count > 0 ? 'operations.filterCount' : 'operations.filters', { count })}
      onPress={onPress}
    />
  );
}

export function OperationsScreen() {
  const { t, name } = useLocale();
  const { branch } = useWorkplace();
  const isWide = useIsWide();
  const filtering = useOperationFilters();
  const { operations, ...paging } = useOperations(filtering.filters);
  const actionsOf = useOperationActions();
  const [isOpen, setOpen] = useState(false);
  const list = useRef();
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filtering.filters, isOpen]);

  const fields = <FilterFields {...filtering} />;
  const nothing = filtering.isNarrowed ? 'noMatch' : 'none';
  return (
    <Screen
      scroll={false}
      title={t('operations.title')}
      subtitle={name(branch)}
      actions={
        !isWide && (
          <FiltersButton
            chosen={filtering.chosen}
            isOpen={isOpen}
            onPress={() => setOpen(!isOpen)}
          />
        )
      }
      top={<SearchAndType {...filtering} />}
      panel={isWide && fields}
    >
      <List
        ref={list}
        data={operations}
        windowSize={SCREENS_DRAWN}
        renderItem={({ item, index }) => (
          <OperationCard
            operation={item}
            startsShift={operations[index - 1]?.shift.id !== item.shift.id}
            actionsOf={actionsOf}
          />
        )}
        header={!isWide && isOpen && <Card label={t('operations.filters')}>{fields}</Card>}
        empty={
          (!paging.hasMore || paging.error) && (
            <EmptyState
              icon="receipt-outline"
              title={t(`operations.${nothing}`)}
              hint={t(`operations.${nothing}Hint`)}
            />
          )
        }
        ListFooterComponent={<ListEnd {...paging} />}
        onEndReached={() => paging.isPageFull && paging.loadMore()}
      />
    </Screen>
  );
}
