import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { marksOf, missingParts, pointsOf } from '@/utils/hbi';
import { nameSigns, scoreCaveat } from '@/wording/phrases';
import { useRecentDays } from './useRecentDays';

interface YesterdayLinkProps {
  today: Day;
  onOpen: (day: Day) => void;
}

/** The last finished day, or what it still needs. */
export const YesterdayLink = memo(function YesterdayLink(
  props: YesterdayLinkProps,
): ReactElement | null {
  const { today, onOpen } = props;
  const { t } = useWording();
  const snapshot = useRecentDays(today)?.dayBefore;
  if (!snapshot) return null;
  const { total } = snapshot;
  const text =
    total === null
      ? t('today.score.yesterdayNeeds', { count: missingParts(snapshot).length })
      : t('today.score.yesterday', { total, band: t(`hbi.band.${snapshot.band}`).toLowerCase() });
  const caveat = scoreCaveat(snapshot, t);
  const count = pointsOf(snapshot);
  // One short line each, since the card keeps its height.
  const gap =
    total === null
      ? count > 0 && t('today.score.yesterdayHas', { count })
      : marksOf(snapshot).length > 1
        ? t('today.score.yesterdayMarked')
        : caveat;
  const signs = nameSigns(snapshot.warningSigns, t);
  return (
    <Tap
      testID="yesterday"
      role="link"
      label={[text, total === null && gap, caveat, signs].filter(Boolean).join('. ')}
      onPress={() => onOpen(snapshot.date)}
      style={styles.link}
    >
      <View style={styles.words}>
        <AppText variant="small" tone="accent" strong maxScale={1.5}>
          {text}
        </AppText>
        {!!gap && (
          <AppText variant="caption" tone="muted" numberOfLines={1} maxScale={1.5}>
            {gap}
          </AppText>
        )}
        {signs !== '' && (
          <AppText variant="caption" tone="danger" strong numberOfLines={1} maxScale={1.5}>
            {signs}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={14} tone="accent" />
    </Tap>
  );
});

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
  words: { flexShrink: 1 },
});
