/** The fill of a Badge, an IconTile or a Notice, by its `tone`. */
export const FILL_BY_TONE = {
  neutral: 'bg-surface-muted',
  brand: 'bg-accent-brand-tint',
  stage: 'bg-accent-stage-tint',
  quiz: 'bg-accent-quiz-tint',
  success: 'bg-accent-check-in-tint',
  info: 'bg-accent-courseware-tint',
  warning: 'bg-accent-inspection-tint',
  danger: 'bg-accent-broadcast-tint',
  live: 'bg-accent-broadcast',
};
