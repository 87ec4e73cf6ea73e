import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, NumberField, TextField} from '../../components';
import {useAppearance} from '../../context/AppearanceContext';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {makeStyles} from '../../theme';
import {CustomerField} from './CustomerField';
import type {LotFormControl} from './lotFormSchema';

interface LotFormFieldsProps extends PropsWithChildren {
  control: LotFormControl;
  startsOnWeight: boolean;
  /** Shown under the weight. */
  chargePreview: ReactNode;
}

/** The cards of New lot and Edit lot. `children` follow the optional fields. */
export function LotFormFields({
  control,
  startsOnWeight,
  chargePreview,
  children,
}: LotFormFieldsProps) {
  const {t} = useTranslation(['intake', 'common']);
  const styles = useStyles();
  const [isWeightAutoFocused, setIsWeightAutoFocused] =
    useState(startsOnWeight);
  const isWeightEmpty = useWatch({
    control,
    name: 'rawGrams',
    compute: text => text === '',
  });
  const {language} = useAppearance();
  // Only the English labels are short enough to share a line.
  const isStacked = useIsCompactWidth() || language !== 'en';
  return (
    <>
      <Card>
        <CustomerField
          control={control}
          onPicked={() => setIsWeightAutoFocused(isWeightEmpty)}
        />
      </Card>
      <Card style={styles.weightCard}>
        {/* The key applies `autoFocus` anew. Unlike `setFocus`, it waits for Android's window focus. */}
        <NumberField
          key={String(isWeightAutoFocused)}
          autoFocus={isWeightAutoFocused}
          control={control}
          name="rawGrams"
          label={t('rawWeight')}
          unit={t('common:units.kg')}
        />
        {chargePreview}
      </Card>
      <Card>
        <View style={isStacked ? styles.column : styles.row}>
          <NumberField
            control={control}
            name="bagCount"
            label={t('bags')}
            isOptional
            size="regular"
            inputMode="numeric"
            style={!isStacked && styles.bags}
          />
          <TextField
            control={control}
            name="gradeNote"
            label={t('gradeNote')}
            isOptional
            style={!isStacked && styles.gradeNote}
          />
        </View>
        {children}
      </Card>
    </>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  weightCard: {gap: 10},
  column: {gap: spacing.md},
  row: {flexDirection: 'row', gap: 10},
  bags: {flex: 3},
  gradeNote: {flex: 5},
}));
