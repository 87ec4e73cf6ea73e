import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/ToastContext';
import type {Stage} from '../../types/entities';
import type {RootNavigation} from '../../types/navigation';

/** Returns the function that confirms a saved batch and shows its lots at the top of Lots. */
export function useFinishBatch() {
  const {t} = useTranslation(['batch', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  return (lotCount: number, stage: Stage) => {
    showToast(
      t('saved', {count: lotCount, stage: t(`common:stages.${stage}`)}),
    );
    navigation.popTo('Lots', {stage: null});
  };
}
