import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/tokens';

/** Side by side, and one under another when large text or a narrow screen needs it. */
export function Row({ style, ...view }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...view} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
