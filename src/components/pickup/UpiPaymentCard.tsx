import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useFacility} from '../../context/FacilityContext';
import {createQrMatrix, QR_QUIET_ZONE_MODULES} from '../../domain/qrCode';
import {buildUpiUri} from '../../domain/upi';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {makeStyles, RADII, useColors} from '../../theme';
import type {MinorUnits} from '../../types/entities';
import {Text} from '../display/Text';

// A whole number of points keeps the edges sharp enough to scan.
const MODULE_SIZE = 3;

function buildQrPath(matrix: boolean[][]): string {
  return matrix
    .flatMap((row, rowIndex) =>
      row.map((isDark, columnIndex) =>
        isDark ? `M${columnIndex} ${rowIndex}h1v1h-1z` : '',
      ),
    )
    .join('');
}

function QrCode({content, label}: {content: string; label: string}) {
  const styles = useStyles();
  const colors = useColors();
  const matrix = useMemo(() => createQrMatrix(content), [content]);
  const moduleCount = matrix.length + QR_QUIET_ZONE_MODULES * 2;
  const origin = -QR_QUIET_ZONE_MODULES;
  return (
    <View accessible role="img" aria-label={label} style={styles.qrCode}>
      <Svg
        width={moduleCount * MODULE_SIZE}
        height={moduleCount * MODULE_SIZE}
        viewBox={`${origin} ${origin} ${moduleCount} ${moduleCount}`}>
        <Path d={buildQrPath(matrix)} fill={colors.fixedBlack} />
      </Svg>
    </View>
  );
}

/** Renders nothing unless the facility can take `amountMinor` by UPI. `children` follow the text. */
export function UpiPaymentCard({
  amountMinor,
  children,
}: PropsWithChildren<{amountMinor: MinorUnits}>) {
  const {t} = useTranslation('pickup');
  const styles = useStyles();
  const facility = useFacility();
  const {formatAmount} = useFormatters();
  const isStacked = useIsCompactWidth();
  const align = isStacked ? 'center' : 'left';
  const uri = buildUpiUri(facility, amountMinor);

  if (uri === null) {
    return null;
  }
  return (
    <View style={styles.card}>
      <QrCode content={uri} label={t('upi.qrCode')} />
      <View style={[styles.texts, isStacked && styles.stackedTexts]}>
        <Text variant="label" color="secondaryText" align={align}>
          {t('upi.title')}
        </Text>
        <Text variant="title">{formatAmount(amountMinor)}</Text>
        <Text variant="caption">{facility.upiId}</Text>
        <Text variant="small" color="secondaryText" align={align}>
          {t('upi.hint')}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.input,
  },
  qrCode: {borderRadius: RADII.tile, backgroundColor: colors.fixedWhite},
  texts: {flexGrow: 1, flexBasis: 160, alignItems: 'flex-start'},
  stackedTexts: {flexBasis: '100%', alignItems: 'center'},
}));
