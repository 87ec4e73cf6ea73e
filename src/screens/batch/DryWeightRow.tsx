import {memo} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {InputBox, Text} from '../../components';
import {formatRatio} from '../../domain/numberFormatting';
import {previewWeight} from '../../domain/weightPreview';
import {useFormatters} from '../../hooks/useFormatters';
import {useInputErrorMessage} from '../../hooks/useInputErrorMessage';
import type {BatchLot} from '../../services/database/queries/batchLots';
import {FONT_WEIGHTS, makeStyles} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import type {DryWeights, DryWeightTexts} from './dryWeightsSchema';

interface DryWeightRowProps {
  lot: BatchLot;
  control: Control<DryWeightTexts, unknown, DryWeights>;
  autoFocus: boolean;
  /** Undefined on the last row. */
  nextLotId: string | undefined;
  focusLot(lotId: string): void;
}

export const DryWeightRow = memo(
  ({lot, control, autoFocus, nextLotId, focusLot}: DryWeightRowProps) => {
    const {t} = useTranslation(['batch', 'lots', 'common', 'errors']);
    const styles = useStyles();
    const {formatCustomerName, formatKilograms} = useFormatters();
    const {field, fieldState} = useController({control, name: lot.id});
    const errorText = useInputErrorMessage(
      fieldState.error?.message,
      field.value,
    );
    const preview = previewWeight(field.value, {
      rawGrams: lot.rawGrams,
      stage: 'dried',
    });
    // The first digit of most weights is unusual on its own, so the warning waits for a blur.
    const warningText =
      fieldState.isTouched && preview?.warning
        ? t(`errors:${preview.warning}`)
        : undefined;
    const problemText = errorText ?? warningText;

    return (
      <View style={styles.container}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={1}>
              {formatCustomerName(lot.customerName)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {joinDetails(lot.code, formatKilograms(lot.rawGrams))}
            </Text>
          </View>
          <View style={styles.inputColumn}>
            <InputBox
              ref={field.ref}
              aria-label={t('weights.inputLabel', {code: lot.code})}
              placeholder={t('common:units.kg')}
              inputMode="decimal"
              autoFocus={autoFocus}
              enterKeyHint={nextLotId ? 'next' : 'done'}
              submitBehavior={nextLotId ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={() => nextLotId && focusLot(nextLotId)}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              hasError={fieldState.invalid}
              inputStyle={styles.input}
            />
          </View>
          <View role="group" accessible style={styles.ratioColumn}>
            <Text variant="small" color="secondaryText">
              {t('lots:figures.ratio')}
            </Text>
            <Text
              variant="heading"
              color={preview?.warning ? 'warning' : 'accent'}>
              {formatRatio(preview?.ratioHundredths ?? null)}
            </Text>
          </View>
        </View>
        {problemText !== undefined && (
          <Text
            role="alert"
            aria-live="polite"
            variant="label"
            color={errorText ? 'error' : 'warning'}>
            {problemText}
          </Text>
        )}
      </View>
    );
  },
);

const useStyles = makeStyles(({spacing}) => ({
  container: {gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 10},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
  inputColumn: {width: 88},
  input: {textAlign: 'right', fontWeight: FONT_WEIGHTS.medium},
  ratioColumn: {minWidth: 48, alignItems: 'flex-end'},
}));
