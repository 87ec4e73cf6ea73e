import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  NestedHeader,
  PillFilters,
  QueryContent,
  Screen,
  useSheet,
} from '../../components';
import {useStageChoices} from '../../components/lots/useStageChoices';
import {ACTIVE_STAGES, DRY_STAGES, getNextStage} from '../../domain/stages';
import {sumWeights} from '../../domain/weights';
import {useFormatters} from '../../hooks/useFormatters';
import {useSelection} from '../../hooks/useSelection';
import type {Stage} from '../../types/entities';
import type {ScreenProps} from '../../types/navigation';
import {joinDetails} from '../../utils/joinDetails';
import {BatchAdvanceSheet} from './BatchAdvanceSheet';
import {BatchLotList} from './BatchLotList';
import {useBatchLots} from './useBatchLots';

export function BatchSelectionScreen({
  navigation,
  route,
}: ScreenProps<'BatchSelection'>) {
  const {t} = useTranslation(['batch', 'lots', 'common']);
  const {formatKilograms} = useFormatters();
  const [stage, setStage] = useState(route.params.stage);
  const stageChoices = useStageChoices(ACTIVE_STAGES);
  const selection = useSelection();
  const advanceSheet = useSheet();
  const query = useBatchLots(stage);

  const nextStage = getNextStage(stage);
  const selectedLots = (query.data ?? []).filter(lot =>
    selection.selectedIds.has(lot.id),
  );
  const count = selectedLots.length;
  const totals = sumWeights(selectedLots);
  const selectionText = joinDetails(
    t('selectedCount', {selectedCount: count}),
    formatKilograms(
      DRY_STAGES.includes(stage) ? totals.dryGrams : totals.rawGrams,
    ),
  );
  const actionLabel = t(nextStage === 'dried' ? 'enterWeights' : 'advance', {
    count,
  });

  function changeStage(newStage: Stage) {
    if (newStage !== stage) {
      setStage(newStage);
      selection.selectIds([]);
    }
  }

  function advanceSelection() {
    if (nextStage === 'dried') {
      navigation.navigate('BatchDryWeights', {
        lotIds: selectedLots.map(lot => lot.id),
      });
    } else {
      advanceSheet.open();
    }
  }

  return (
    <Screen
      header={
        <NestedHeader
          title={t('title')}
          subtitle={count > 0 ? selectionText : undefined}
          backIcon="close">
          <PillFilters
            label={t('lots:list.stageFilter')}
            choices={stageChoices}
            value={stage}
            onChange={changeStage}
          />
        </NestedHeader>
      }
      actions={
        query.data?.length !== 0 && (
          <Button
            label={count > 0 ? actionLabel : t('selectPrompt')}
            trailingIcon={count > 0 ? 'arrow-right' : undefined}
            isDisabled={count === 0}
            onPress={advanceSelection}
          />
        )
      }>
      <QueryContent query={query}>
        {lots =>
          lots.length > 0 ? (
            <BatchLotList lots={lots} {...selection} />
          ) : (
            <EmptyState
              illustration="lots"
              title={t('lots:list.emptyStage', {
                stage: t(`common:stages.${stage}`),
              })}
              message={t('emptyMessage')}
            />
          )
        }
      </QueryContent>
      {nextStage && (
        <BatchAdvanceSheet
          key={stage}
          {...advanceSheet.props}
          lots={selectedLots}
          fromStage={stage}
          toStage={nextStage}
        />
      )}
    </Screen>
  );
}
