import type {Grams, Stage, StageEvent} from '../types/entities';
import {
  calculateRatio,
  compareEvents,
  deriveLotState,
  getSurvivingEvents,
  isIntakeEvent,
} from './lotRules';
import {STAGE_ORDER} from './stages';

export interface TimelineStep<Event extends StageEvent = StageEvent> {
  event: Event;
  /** The event's kind, except that a second device's transition to the same stage is a weight. */
  kind: StageEvent['kind'];
  /** A rollback has undone the event. */
  isUndone: boolean;
  /** For the intake, the lot's current raw weight. */
  weightGrams: Grams | null;
  ratioHundredths: number | null;
}

export interface Timeline<Event extends StageEvent = StageEvent> {
  /** Oldest first. */
  steps: TimelineStep<Event>[];
  upcomingStages: Stage[];
}

function isRepeatedTransition(
  event: StageEvent,
  survivingEvents: StageEvent[],
): boolean {
  const transitions = survivingEvents.filter(
    ({kind, stage}) => kind === 'transition' && stage === event.stage,
  );
  return transitions.indexOf(event) > 0;
}

export function buildTimeline<Event extends StageEvent>(
  rawGrams: Grams,
  events: Event[],
): Timeline<Event> {
  const survivingEvents = getSurvivingEvents(events);
  const steps = [...events]
    .sort(compareEvents)
    .map((event): TimelineStep<Event> => {
      const isIntake = isIntakeEvent(event);
      return {
        event,
        kind: isRepeatedTransition(event, survivingEvents)
          ? 'weight'
          : event.kind,
        isUndone: event.kind !== 'rollback' && !survivingEvents.includes(event),
        weightGrams: isIntake ? rawGrams : event.weightGrams,
        ratioHundredths:
          isIntake || event.weightGrams === null
            ? null
            : calculateRatio(rawGrams, event.weightGrams),
      };
    });
  const {stage} = deriveLotState(rawGrams, events);
  return {
    steps: steps.filter(
      step => step.kind !== 'weight' || step.weightGrams !== null,
    ),
    upcomingStages:
      stage === 'cancelled'
        ? []
        : STAGE_ORDER.slice(STAGE_ORDER.indexOf(stage) + 1),
  };
}
