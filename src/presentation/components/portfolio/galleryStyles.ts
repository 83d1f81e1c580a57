import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';

/** Half of the gap between two cells. */
const CELL_PADDING = spacing.xs;

/** The grids of portfolio photos and flash designs. */
export const galleryStyles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.gutter - CELL_PADDING,
    paddingBottom: spacing.lg,
  },
  wrappingGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -CELL_PADDING,
  },
  photoCell: { width: '33.33%', padding: CELL_PADDING },
  flashCell: { width: '50%', padding: CELL_PADDING },
  square: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.raised,
  },
  cornerBadge: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.screen,
  },
});
