import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Eyebrow } from '@/components/ui/AppText';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLargeText } from '@/components/ui/useLargeText';
import { space } from '@/constants/tokens';

interface QuickSectionProps {
  role: 'group' | 'radiogroup';
  title: string;
  note?: string;
  /** For a row of seven, which needs every point of a small screen. */
  tight?: boolean;
  children: ReactNode;
}

/** A labelled row of one-tap controls. */
export function QuickSection(props: QuickSectionProps): ReactElement {
  const narrow = useIsNarrow();
  // Large text gets a line for the note whatever it says, so that a tap moves nothing.
  const stacked = useLargeText();
  return (
    <View style={styles.section}>
      <View style={[styles.labels, !stacked && styles.beside]}>
        <Eyebrow>{props.title}</Eyebrow>
        {props.note !== undefined && (
          <AppText variant="small" tone="muted" aria-hidden>
            {props.note}
          </AppText>
        )}
      </View>
      <View
        role={props.role}
        aria-label={props.title}
        style={[styles.controls, props.tight && (narrow ? styles.edgeToEdge : styles.tight)]}
      >
        {props.children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  labels: { paddingHorizontal: space.snug },
  beside: { flexDirection: 'row', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingHorizontal: space.sm },
  tight: { flexWrap: 'nowrap', paddingHorizontal: 6, gap: 3 },
  edgeToEdge: { flexWrap: 'nowrap', paddingHorizontal: 0, gap: 1 },
});
