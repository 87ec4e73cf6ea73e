import {useTranslation} from 'react-i18next';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {countActiveLots} from '../../services/database/queries/lots';
import type {Stage} from '../../types/entities';
import type {Choice} from '../controls/Choice';

/** Returns a filter for each of `stages`. Those of the active stages have a lot count. */
export function useStageChoices(stages: readonly Stage[]): Choice<Stage>[] {
  const {t} = useTranslation();
  const lotCounts = useLocalQuery(['activeLotCounts'], countActiveLots).data;
  return stages.map(stage => ({
    value: stage,
    label: t(`stages.${stage}`),
    count: lotCounts?.[stage],
  }));
}
