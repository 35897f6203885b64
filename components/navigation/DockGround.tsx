import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/components/ui/theme';

export function DockGround(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().dock }]} />;
}
