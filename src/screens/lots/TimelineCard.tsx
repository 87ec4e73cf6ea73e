import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, Text, type IconName} from '../../components';
import {formatRatio} from '../../domain/numberFormatting';
import {buildTimeline, type TimelineStep} from '../../domain/timeline';
import {useFormatters} from '../../hooks/useFormatters';
import type {
  AttributedStageEvent,
  LotDetail,
} from '../../services/database/queries/lotDetail';
import {makeStyles, RADII, useColors, type ColorName} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';

const MARKER_SIZE = 22;

interface Marker {
  icon: IconName;
  color: ColorName;
  background: ColorName;
}

function getMarker({kind, isUndone, event}: TimelineStep): Marker {
  if (isUndone) {
    return {icon: 'minus', color: 'neutral', background: 'neutralTint'};
  }
  if (kind === 'weight') {
    return {icon: 'scale', color: 'accent', background: 'accentTint'};
  }
  if (kind === 'rollback') {
    return {icon: 'undo', color: 'warning', background: 'warningTint'};
  }
  return event.stage === 'cancelled'
    ? {icon: 'close', color: 'onPrimary', background: 'destructive'}
    : {icon: 'check', color: 'onPrimary', background: 'primary'};
}

interface TimelineRowProps extends PropsWithChildren {
  /** Null draws the empty ring of an upcoming stage. */
  marker: Marker | null;
  /** The colour of the line to the next row; null on the last row. */
  lineColor: ColorName | null;
}

function TimelineRow({marker, lineColor, children}: TimelineRowProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="listitem" accessible style={styles.row}>
      <View style={styles.track}>
        <View
          style={[
            styles.marker,
            marker
              ? {backgroundColor: colors[marker.background]}
              : styles.emptyMarker,
          ]}>
          {marker && <Icon name={marker.icon} size={14} color={marker.color} />}
        </View>
        {lineColor && (
          <View style={[styles.line, {backgroundColor: colors[lineColor]}]} />
        )}
      </View>
      <View style={[styles.fill, lineColor && styles.spacedContent]}>
        {children}
      </View>
    </View>
  );
}

function StepContent({step}: {step: TimelineStep<AttributedStageEvent>}) {
  const {event, kind, isUndone, weightGrams, ratioHundredths} = step;
  const {t} = useTranslation(['lots', 'common']);
  const styles = useStyles();
  const {formatChamber, formatDayAndTime, formatKilograms} = useFormatters();
  const stage = t(`common:stages.${event.stage}`);
  const titles = {
    transition: stage,
    weight: t('timeline.weighed'),
    rollback: t('timeline.rolledBack', {stage}),
  };
  const titleStyle = isUndone && styles.undoneText;

  return (
    <>
      <View style={styles.titleRow}>
        <Text
          variant="heading"
          weight="medium"
          style={[styles.title, titleStyle]}>
          {titles[kind]}
        </Text>
        {weightGrams !== null && (
          <Text variant="heading" weight="medium" style={titleStyle}>
            {formatKilograms(weightGrams)}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        <Text variant="small" color="secondaryText" style={styles.fill}>
          {joinDetails(
            formatDayAndTime(event.at),
            event.memberName,
            event.chamber && formatChamber(event.chamber),
            isUndone && t('timeline.undone'),
          )}
        </Text>
        {ratioHundredths !== null && !isUndone && (
          <Text variant="small" color="secondaryText">
            {t('figures.ratioValue', {ratio: formatRatio(ratioHundredths)})}
          </Text>
        )}
      </View>
      {event.reason !== null && (
        <Text variant="caption" style={styles.reason}>
          {event.reason}
        </Text>
      )}
    </>
  );
}

export function TimelineCard({detail: {lot, events}}: {detail: LotDetail}) {
  const {t} = useTranslation(['lots', 'common']);
  const {steps, upcomingStages} = buildTimeline(lot.rawGrams, events);
  const lastStepLineColor = upcomingStages.length > 0 ? 'border' : null;

  return (
    <Card>
      <View role="list" aria-label={t('timeline.title')}>
        {steps.map(step => (
          <TimelineRow
            key={step.event.id}
            marker={getMarker(step)}
            lineColor={step === steps.at(-1) ? lastStepLineColor : 'primary'}>
            <StepContent step={step} />
          </TimelineRow>
        ))}
        {upcomingStages.map(stage => {
          const stageName = t(`common:stages.${stage}`);
          return (
            <TimelineRow
              key={stage}
              marker={null}
              lineColor={stage === upcomingStages.at(-1) ? null : 'border'}>
              <Text
                variant="heading"
                weight="regular"
                color="secondaryText"
                aria-label={t('timeline.upcoming', {stage: stageName})}>
                {stageName}
              </Text>
            </TimelineRow>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  row: {flexDirection: 'row', gap: spacing.md},
  fill: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
  spacedContent: {paddingBottom: 10},
  track: {alignItems: 'center'},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  emptyMarker: {borderWidth: 2, borderColor: colors.border},
  line: {flexGrow: 1, width: 2},
  undoneText: {color: colors.secondaryText, textDecorationLine: 'line-through'},
  reason: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.input,
  },
}));
