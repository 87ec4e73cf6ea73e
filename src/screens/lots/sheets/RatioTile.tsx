import {useTranslation} from 'react-i18next';
import {StatTile} from '../../../components';
import {
  formatRatio,
  formatYieldPercent,
} from '../../../domain/numberFormatting';
import {DRY_STAGES} from '../../../domain/stages';
import {previewWeight} from '../../../domain/weightPreview';
import {calculateYieldPercent} from '../../../domain/weights';
import type {Grams, Stage} from '../../../types/entities';

interface RatioTileProps {
  weightText: string;
  rawGrams: Grams;
  stage: Stage;
  caption?: string;
}

/** The ratio that `weightText` gives while it is typed and, from Dried on, the yield. */
export function RatioTile({
  weightText,
  rawGrams,
  stage,
  caption,
}: RatioTileProps) {
  const {t} = useTranslation('lots');
  const preview = previewWeight(weightText, {rawGrams, stage});
  const isDry = DRY_STAGES.includes(stage);
  const yieldPercent =
    preview && isDry
      ? calculateYieldPercent(rawGrams, preview.weightGrams)
      : null;
  return (
    <StatTile
      label={t(isDry ? 'figures.ratioAndYield' : 'figures.ratio')}
      value={preview && formatRatio(preview.ratioHundredths)}
      unit={
        yieldPercent === null
          ? undefined
          : `· ${formatYieldPercent(yieldPercent)}`
      }
      caption={caption}
      color={preview?.warning ? 'warning' : 'accent'}
    />
  );
}
