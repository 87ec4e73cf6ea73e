import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import type {ColorName} from '../../theme';
import type {MinorUnits} from '../../types/entities';
import {Span, Text, type TextProps} from './Text';

const BALANCE_COLORS = {
  owes: 'error',
  credit: 'success',
  settled: 'secondaryText',
} satisfies Record<string, ColorName>;

export function getBalanceStatus(
  balanceMinor: MinorUnits,
): keyof typeof BALANCE_COLORS {
  if (balanceMinor === 0) {
    return 'settled';
  }
  return balanceMinor > 0 ? 'owes' : 'credit';
}

export function getBalanceColor(balanceMinor: MinorUnits): ColorName {
  return BALANCE_COLORS[getBalanceStatus(balanceMinor)];
}

interface AmountTextProps extends TextProps {
  amountMinor: MinorUnits;
  /** Shows a ledger change: "+" in red, or "−" in green. */
  isSigned?: boolean;
}

export function AmountText({
  amountMinor,
  isSigned = false,
  ...textProps
}: AmountTextProps) {
  const {formatAmount, formatSignedAmount} = useFormatters();
  return (
    <Text
      variant="rowTitle"
      weight="bold"
      color={isSigned ? getBalanceColor(amountMinor) : 'text'}
      {...textProps}>
      {isSigned ? formatSignedAmount(amountMinor) : formatAmount(amountMinor)}
    </Text>
  );
}

interface BalanceTextProps {
  balanceMinor: MinorUnits;
  /**
   * `row`: the amount over "Owes", at the end of a list row. `hero`: "Owes" over a screen's
   * main number. `inline`: "Owes ₹350.00", inside `Text`.
   */
  layout?: 'row' | 'hero' | 'inline';
  /** Replaces "Owes", "Credit" or "Settled". */
  label?: string;
}

export function BalanceText({
  balanceMinor,
  layout = 'row',
  label,
}: BalanceTextProps) {
  const {t} = useTranslation();
  const amountText = useFormatters().formatAmount(Math.abs(balanceMinor));
  const labelText = label ?? t(`balance.${getBalanceStatus(balanceMinor)}`);
  const color = getBalanceColor(balanceMinor);

  switch (layout) {
    case 'inline':
      return (
        <Span>
          {labelText}
          {balanceMinor !== 0 && (
            <Span weight="bold" color={color}>{` ${amountText}`}</Span>
          )}
        </Span>
      );
    case 'hero':
      return (
        <View role="group" accessible>
          <Text variant="caption" color="secondaryText">
            {labelText}
          </Text>
          <Text variant="display" color={color} maxFontSizeMultiplier={1.1}>
            {amountText}
          </Text>
        </View>
      );
    case 'row':
      return (
        <View>
          <Text variant="rowTitle" weight="bold" color={color} align="right">
            {amountText}
          </Text>
          <Text variant="small" color="secondaryText" align="right">
            {labelText}
          </Text>
        </View>
      );
  }
}
