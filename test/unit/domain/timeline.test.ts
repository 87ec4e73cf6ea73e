import {buildTimeline} from '../../../src/domain/timeline';
import {buildStageEvent} from '../../support/entityBuilders';

const intake = buildStageEvent({weightGrams: 250_000});
const drying = buildStageEvent({stage: 'drying', weightGrams: 248_000});

test('lists the stages that are still to come', () => {
  expect(buildTimeline(250_000, [intake, drying]).upcomingStages).toEqual([
    'dried',
    'ready',
    'picked_up',
  ]);
});

test('a cancelled lot has no upcoming stage', () => {
  expect(
    buildTimeline(250_000, [intake, buildStageEvent({stage: 'cancelled'})])
      .upcomingStages,
  ).toEqual([]);
});

test('each weight after intake has a ratio', () => {
  expect(
    buildTimeline(250_000, [drying, intake]).steps.map(
      step => step.ratioHundredths,
    ),
  ).toEqual([null, 101]);
});

test('the intake shows a corrected raw weight', () => {
  expect(buildTimeline(205_000, [intake]).steps).toMatchObject([
    {weightGrams: 205_000},
  ]);
});

test('a rollback is listed after the step that it undoes', () => {
  const rollback = buildStageEvent({
    kind: 'rollback',
    undoneEventIds: [drying.id],
  });

  expect(buildTimeline(250_000, [drying, rollback]).steps).toMatchObject([
    {kind: 'transition', isUndone: true},
    {kind: 'rollback', isUndone: false},
  ]);
});

test.each([
  [247_000, ['transition', 'weight']],
  [null, ['transition']],
])(
  'a repeated transition with the weight %p gives the steps %j',
  (weightGrams, expected) => {
    const repeated = buildStageEvent({stage: 'drying', weightGrams});

    expect(
      buildTimeline(250_000, [drying, repeated]).steps.map(step => step.kind),
    ).toEqual(expected);
  },
);
