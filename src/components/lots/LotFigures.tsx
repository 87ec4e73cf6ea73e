import {useTranslation} from 'react-i18next';
import {formatRatio, formatWeight} from '../../domain/numberFormatting';
import type {Lot} from '../../types/entities';
import {mapOptional} from '../../utils/objects';
import {Stat, StatRow, StatTile} from '../display/StatTile';

interface LotFiguresProps {
  lot: Lot;
  hasTiles?: boolean;
}

/** The raw weight, the dry weight and the ratio, side by side. */
export function LotFigures({lot, hasTiles = false}: LotFiguresProps) {
  const {t} = useTranslation(['lots', 'common']);
  const Figure = hasTiles ? StatTile : Stat;
  const unit = t('common:units.kg');
  return (
    <StatRow>
      <Figure
        label={t('figures.raw')}
        value={formatWeight(lot.rawGrams)}
        unit={unit}
      />
      <Figure
        label={t('figures.dry')}
        value={mapOptional(lot.dryGrams, formatWeight)}
        unit={unit}
      />
      <Figure
        label={t('figures.ratio')}
        value={mapOptional(lot.ratioHundredths, formatRatio)}
        color={hasTiles ? 'accent' : 'text'}
      />
    </StatRow>
  );
}
