import { groupParticipants } from '@chalkbell/client/classroom/roster/groupParticipants';

function createSection(title, participants, { isHandQueue = false, isPartial = false } = {}) {
  if (participants.length === 0) return [];
  const heading = `${title} · ${participants.length}${isPartial ? '+' : ''}`;
  const rows = participants.map((participant, index) => ({
    type: 'participant',
    key: participant.id,
    participant,
    isHandQueue,
    isFirstHand: isHandQueue && index === 0,
    isLastHand: isHandQueue && index === participants.length - 1,
  }));
  return [{ type: 'heading', key: title, heading }, ...rows];
}

/** Flattens the roster's sections into list items, with raised hands first. */
export function createRosterItems({ hasMoreParticipants, ...lists }) {
  const { handsUp, onStage, students, teachers } = groupParticipants(lists);
  return [
    ...createSection('Hands up', handsUp, { isHandQueue: true }),
    ...createSection('On stage', onStage),
    ...createSection('In class', students, { isPartial: hasMoreParticipants }),
    ...createSection('Teachers', teachers),
  ];
}
