const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

function compareByName(first, second) {
  return nameCollator.compare(first.displayName, second.displayName);
}

function compareByStage(first, second) {
  const videoOrder = Number(second.stage === 'video') - Number(first.stage === 'video');
  return videoOrder || first.stageStartedAtMs - second.stageStartedAtMs;
}

/**
 * Splits the store's three lists into the roster's sections, with each participant in one of them.
 * `raisedHands` is already in the order that the hands went up.
 */
export function groupParticipants({ speakers, raisedHands, rosterPage }) {
  const onStage = speakers.filter(speaker => speaker.stage !== 'none').sort(compareByStage);
  const onStageIds = new Set(onStage.map(({ id }) => id));
  const handsUp = raisedHands.filter(({ id }) => !onStageIds.has(id));
  const handsUpIds = new Set(handsUp.map(({ id }) => id));
  const others = rosterPage
    .filter(({ id }) => !onStageIds.has(id) && !handsUpIds.has(id))
    .sort(compareByName);

  return {
    handsUp,
    onStage,
    students: others.filter(({ classRole }) => classRole === 'student'),
    teachers: others.filter(({ classRole }) => classRole !== 'student'),
  };
}
