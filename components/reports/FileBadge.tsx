import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { corner, TOUCH_TARGET } from '@/constants/tokens';
import type { GeneratedFile } from '@/types/records';

const ICONS = {
  pdf: 'document-text-outline',
  csv: 'grid-outline',
  csv_key: 'key-outline',
} as const;

/** Gives way to large text, which needs the width. */
export function FileBadge({ kind }: Pick<GeneratedFile, 'kind'>): ReactElement | null {
  const styles = useStyles();
  if (useLargeText()) return null;
  return (
    <View style={styles.badge}>
      <Icon name={ICONS[kind]} tone="accent" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    backgroundColor: palette.accentTint,
  },
}));
