import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DrawerHeader,
  EmptyState,
  FloatingButton,
  NoResultsState,
  OutboxBanner,
  PillFilters,
  Screen,
  SearchField,
} from '../../components';
import {useStageChoices} from '../../components/lots/useStageChoices';
import {useFacility} from '../../context/FacilityContext';
import {ACTIVE_STAGES, STAGE_ORDER} from '../../domain/stages';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {hasAnyLot} from '../../services/database/queries/lots';
import type {Stage} from '../../types/entities';
import type {ScreenProps} from '../../types/navigation';
import {LotList} from './LotList';

const FILTER_STAGES: Stage[] = [...STAGE_ORDER, 'cancelled'];

export function LotsScreen({navigation, route}: ScreenProps<'Lots'>) {
  const {t} = useTranslation([
    'lots',
    'common',
    'navigation',
    'intake',
    'batch',
  ]);
  const facility = useFacility();
  const [searchText, setSearchText] = useState('');
  const stage = route.params?.stage ?? null;
  const stageChoices = useStageChoices(FILTER_STAGES);
  const hasLots = useLocalQuery(['hasAnyLot'], hasAnyLot).data ?? true;

  function setStage(newStage: Stage | null) {
    navigation.setParams({stage: newStage});
  }

  function openBatchSelection() {
    const batchStage =
      stage && ACTIVE_STAGES.includes(stage)
        ? stage
        : stageChoices.find(choice => choice.count)?.value;
    navigation.navigate('BatchSelection', {stage: batchStage ?? 'received'});
  }

  function renderEmptyState() {
    const trimmedText = searchText.trim();
    if (!hasLots) {
      return <EmptyState illustration="lots" title={t('list.empty')} />;
    }
    if (stage) {
      return (
        <EmptyState
          illustration="search"
          isIllustrationOptional
          title={t(trimmedText ? 'list.emptyStageSearch' : 'list.emptyStage', {
            stage: t(`common:stages.${stage}`),
            searchText: trimmedText,
          })}
          action={{
            label: t('list.showAllStages'),
            variant: 'tonal',
            onPress: () => setStage(null),
          }}
        />
      );
    }
    return trimmedText ? <NoResultsState searchText={searchText} /> : null;
  }

  return (
    <Screen
      header={
        <DrawerHeader
          title={t('navigation:routes.Lots')}
          subtitle={facility.name}
          actions={[
            hasLots && {
              icon: 'checkbox-multiple-marked-outline',
              label: t('batch:title'),
              onPress: openBatchSelection,
            },
          ]}>
          {hasLots && (
            <>
              <SearchField
                label={t('list.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
              <PillFilters
                label={t('list.stageFilter')}
                choices={[
                  {value: null, label: t('list.allStages')},
                  ...stageChoices,
                ]}
                value={stage}
                onChange={setStage}
              />
            </>
          )}
        </DrawerHeader>
      }
      floatingButton={
        <FloatingButton
          label={t('intake:title')}
          onPress={() => navigation.navigate('NewLot')}
        />
      }>
      <OutboxBanner />
      <LotList
        stage={stage}
        searchText={searchText}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
