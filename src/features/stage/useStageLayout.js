import { sizes, spacing, useLayout } from '../../theme';
import { useIsKeyboardVisible } from '../classroom/useIsKeyboardVisible';

const SMALL_TILE_SIZE_BY_BREAKPOINT = {
  compactHeight: sizes.smallVideo.phoneLandscape,
  compact: sizes.smallVideo.phone,
  medium: sizes.smallVideo.tablet,
  expanded: sizes.smallVideo.tablet,
};

/** The measurements of the stage's parts, and which of them there is room for. */
export function useStageLayout(layoutState, { isCoursewareLarge, hasSmallTile }) {
  const { isFullScreen, isPanelVisible } = layoutState;
  const { breakpoint, isLandscape, isPhone } = useLayout();
  const isCramped = useIsKeyboardVisible() && isPhone;
  const isShort = breakpoint === 'compactHeight';
  const inset = isPhone ? spacing.xs : spacing.md;
  const padding = isFullScreen || isShort ? 0 : inset / 2;
  const smallTileSize = SMALL_TILE_SIZE_BY_BREAKPOINT[breakpoint];

  const isCoursewareAlone = isCoursewareLarge && isFullScreen;
  const isSmallTileVisible = hasSmallTile && !isCramped && !isCoursewareAlone;
  const reservedWidth = isSmallTileVisible ? smallTileSize.width + inset : 0;
  // A phone in landscape has no height to spare, so the small tile is beside the page there.
  const isSmallTileBeside = isShort && !isPanelVisible;
  const isSmallTileBelow = isSmallTileVisible && !isSmallTileBeside;
  const hasTopBarOnStage = isShort && !isFullScreen && !isCramped;

  return {
    inset,
    padding,
    isCramped,
    isCoursewareAlone,
    isSmallTileVisible,
    reservedWidth,
    smallTileFrame: { ...smallTileSize, right: inset, bottom: inset },
    // A tall stage would crop most of a landscape picture.
    videoFit: isFullScreen || (!isLandscape && !isPanelVisible) ? 'contain' : 'cover',
    coursewareMargins: {
      marginTop: hasTopBarOnStage ? sizes.touchTarget + 1.5 * inset : 0,
      marginRight: isSmallTileBeside ? reservedWidth : 0,
    },
    footerMinHeight: isSmallTileBelow ? smallTileSize.height + 1.5 * inset - padding : 0,
    hasSingleRowFooter: isCoursewareAlone ? breakpoint !== 'compact' : isSmallTileBeside,
    // A second button would cover too much of the page. The swipe still works.
    hasPanelButton: !isFullScreen && !(isCoursewareLarge && isPanelVisible && !isShort),
  };
}
