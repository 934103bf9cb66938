import { StyleSheet } from 'react-native';
import { sizes, spacing } from './spacing';

/** The flex arrangements that most components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  alignEnd: { marginLeft: 'auto' },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  contentColumn: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
});
