import { colors } from '../../theme';

/** The type icon of each `kind` of courseware, and the tint behind it. */
export const KIND_STYLES = {
  slides: { icon: 'monitor', tint: colors.accentCoursewareTint },
  video: { icon: 'film', tint: colors.accentQuizTint },
  audio: { icon: 'music', tint: colors.accentBrandTint },
  pdf: { icon: 'file', tint: colors.accentInspectionTint },
  doc: { icon: 'file-text', tint: colors.accentCheckInTint },
};
