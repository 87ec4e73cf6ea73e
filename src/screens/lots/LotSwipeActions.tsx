import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  STAGE_STYLES,
  SWIPE_ACTION_WIDTH,
  SwipeActions,
  type SwipeAction,
} from '../../components';
import {getNextStage} from '../../domain/stages';
import {usePrinting} from '../../hooks/usePrinting';
import type {Lot} from '../../types/entities';

export const LOT_SWIPE_ACTIONS_WIDTH = SWIPE_ACTION_WIDTH * 2;

interface LotSwipeActionsProps {
  lot: Lot;
  onAdvance(lotId: string): void;
  onClose(): void;
}

export const LotSwipeActions = memo(
  ({lot, onAdvance, onClose}: LotSwipeActionsProps) => {
    const {t} = useTranslation('lots');
    const {printLotSlip, shareLotSlip} = usePrinting();
    const nextStage = getNextStage(lot.stage);

    function runAction(action: (lotId: string) => void) {
      onClose();
      action(lot.id);
    }

    const actions: SwipeAction[] = [
      {
        label: t('actions.printSlip'),
        icon: 'printer-outline',
        tone: 'accent',
        onPress: () => runAction(printLotSlip),
      },
      nextStage
        ? {
            label: t('actions.advanceStage'),
            ...STAGE_STYLES[nextStage],
            onPress: () => runAction(onAdvance),
          }
        : {
            label: t('actions.shareSlip'),
            icon: 'share-variant-outline',
            tone: 'teal',
            onPress: () => runAction(shareLotSlip),
          },
    ];
    return <SwipeActions isRounded actions={actions} />;
  },
);
