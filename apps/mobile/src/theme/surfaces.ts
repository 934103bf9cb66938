import { StyleSheet } from 'react-native';
import { colors } from './colors';
import { shadows } from './effects';
import { radii, sizes, spacing } from './spacing';

export const surfaces = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
