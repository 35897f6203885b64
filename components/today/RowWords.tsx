import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { space, typeScale } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { useWording } from '@/store/hooks';

const STACKED_MAX_SCALE = 1.7;

interface RowWordsProps {
  /** `crowded` leaves room for follow-ups, and `stacked` is for large text. */
  layout: 'oneLine' | 'crowded' | 'stacked';
  title: string;
  status: string | undefined;
  points: number | null;
  /** Stands for the points and status, when the title is not about this day. */
  instead?: string;
}

/** A row's heading. Each layout keeps one height whatever it says, so that a tap moves nothing. */
export function RowWords(props: RowWordsProps): ReactElement {
  const { layout, title, status, points, instead } = props;
  const { t } = useWording();
  const scale = Math.min(useTextScale(), STACKED_MAX_SCALE);
  const score = points === null ? '–' : t('today.points', { count: points });

  if (layout === 'oneLine') {
    return (
      <View aria-live="polite" style={[styles.words, styles.oneLine]}>
        <AppText strong maxScale={1.15}>
          {title}
        </AppText>
        <AppText
          variant="small"
          tone="muted"
          numberOfLines={2}
          maxScale={1.15}
          style={styles.words}
        >
          {status}
        </AppText>
        <AppText strong variant="small" tone={points === null ? 'muted' : 'text'}>
          {score}
        </AppText>
      </View>
    );
  }
  const stacked = layout === 'stacked';
  return (
    <View aria-live="polite" style={styles.words}>
      <AppText
        strong
        variant={stacked ? 'body' : 'small'}
        numberOfLines={stacked ? undefined : 1}
        maxScale={stacked ? undefined : 1}
      >
        {title}
      </AppText>
      <AppText
        variant="small"
        tone="muted"
        numberOfLines={stacked ? 2 : 1}
        maxScale={stacked ? STACKED_MAX_SCALE : 1}
        style={stacked && { minHeight: 2 * typeScale.small.line * scale }}
      >
        {instead ?? (status ? `${score} · ${status}` : score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
