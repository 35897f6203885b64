import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLargeText } from '@/components/ui/useLargeText';
import { space, typeScale } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { useWording } from '@/store/hooks';

const STACKED_MAX_SCALE = 1.7;

interface RowWordsProps {
  /** `entry` names an entry in the little room beside its follow-ups. */
  layout: 'plain' | 'besideUndo' | 'entry';
  title: string;
  status: string | undefined;
  points: number | null;
}

/** A row's heading. It keeps one height whatever it says, so that a tap moves nothing. */
export function RowWords({ layout, title, status, points }: RowWordsProps): ReactElement {
  const { t } = useWording();
  const narrow = useIsNarrow();
  const stacked = useLargeText();
  const scale = Math.min(useTextScale(), STACKED_MAX_SCALE);
  const score = points === null ? '–' : t('today.points', { count: points });
  const withScore = status ? `${score} · ${status}` : score;

  if (stacked) {
    return (
      <View aria-live="polite" style={styles.stacked}>
        <AppText strong maxScale={STACKED_MAX_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="small"
          tone="muted"
          numberOfLines={2}
          maxScale={STACKED_MAX_SCALE}
          style={{ minHeight: 2 * typeScale.small.line * scale }}
        >
          {layout === 'entry' ? status : withScore}
        </AppText>
      </View>
    );
  }
  const small = layout === 'entry' || (narrow && layout === 'besideUndo');
  const maxScale = layout === 'plain' && !narrow ? 1.1 : 1;
  return (
    <>
      <View aria-live="polite" style={layout === 'entry' ? styles.stacked : styles.words}>
        <AppText strong variant={small ? 'small' : 'body'} numberOfLines={1} maxScale={maxScale}>
          {title}
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={1} maxScale={maxScale}>
          {layout === 'besideUndo' ? withScore : status}
        </AppText>
      </View>
      {layout === 'plain' && (
        <AppText
          strong
          variant="small"
          tone={points === null ? 'muted' : 'text'}
          maxScale={maxScale}
        >
          {score}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The status goes under the title when it does not fit beside it.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
  stacked: { flex: 1 },
});
