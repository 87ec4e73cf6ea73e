import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {PressableCard} from '../../components';
import {CustomerLotSummary} from '../../components/customers/CustomerLotSummary';
import {ACTIVE_STAGES} from '../../domain/stages';
import type {Lot} from '../../types/entities';
import {StageProgress} from './StageProgress';

export const MyLotCard = memo(({lot}: {lot: Lot}) => {
  const navigation = useNavigation();
  return (
    <PressableCard
      onPress={() => navigation.navigate('LotDetail', {lotId: lot.id})}>
      <CustomerLotSummary lot={lot} />
      {ACTIVE_STAGES.includes(lot.stage) && (
        <StageProgress currentStage={lot.stage} />
      )}
    </PressableCard>
  );
});
