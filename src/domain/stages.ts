import type {NotifyingStage, Stage} from '../types/entities';

export const STAGE_ORDER: readonly Stage[] = [
  'received',
  'drying',
  'dried',
  'ready',
  'picked_up',
];
export const DRY_STAGES: readonly Stage[] = ['dried', 'ready', 'picked_up'];
export const NOTIFYING_STAGES: readonly Stage[] = [
  'received',
  'dried',
  'ready',
  'picked_up',
];
/** The stages of a lot that is still at the facility. */
export const ACTIVE_STAGES: readonly Stage[] = [
  'received',
  'drying',
  'dried',
  'ready',
];

export function getNextStage(stage: Stage): Stage | null {
  if (!ACTIVE_STAGES.includes(stage)) {
    return null;
  }
  return STAGE_ORDER[STAGE_ORDER.indexOf(stage) + 1] ?? null;
}

export function isNotifyingStage(stage: Stage): stage is NotifyingStage {
  return NOTIFYING_STAGES.includes(stage);
}
