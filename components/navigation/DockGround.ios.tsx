import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScheme } from '@/components/ui/theme';

export function DockGround(): ReactElement {
  const tint = useScheme() === 'dark' ? 'systemThickMaterialDark' : 'systemThickMaterialLight';
  return <BlurView intensity={100} tint={tint} style={StyleSheet.absoluteFill} />;
}
