import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space } from '@/constants/tokens';
import { RevealingScroll } from './RevealingScroll';
import { SheetHost } from './SheetHost';
import { themedStyles } from './theme';

/** A screen that stands alone and needs no navigator: first launch, or a failure. */
export function PlainScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <SheetHost>
      <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <RevealingScroll contentContainerStyle={styles.content}>{children}</RevealingScroll>
      </View>
    </SheetHost>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.md,
    gap: space.snug,
  },
}));
