import type {Stage} from '../entities';

export type BatchParamList = {
  /** `stage` is the stage whose lots are listed first. */
  BatchSelection: {stage: Stage};
  BatchDryWeights: {lotIds: string[]};
};
