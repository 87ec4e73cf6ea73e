import {useTranslation} from 'react-i18next';
import {useWarningGuard} from '../../../components';
import {validateWeights, type LotWeights} from '../../../domain/weights';
import {useFormatters} from '../../../hooks/useFormatters';

/** `useWarningGuard` for one measured weight. */
export function useWeightGuard() {
  const {t} = useTranslation(['lots', 'errors']);
  const {formatKilograms} = useFormatters();
  const {guardSave, warningSheet} = useWarningGuard();

  function guardWeight(weights: LotWeights, save: () => void) {
    const {warning} = validateWeights(weights);
    guardSave(
      warning && {
        title: t('weight.warningTitle', {
          weight: formatKilograms(weights.weightGrams),
        }),
        message: t(`errors:${warning}`),
        editLabel: t('weight.change'),
      },
      save,
    );
  }

  return {guardWeight, warningSheet};
}
