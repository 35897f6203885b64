import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { useLargeText } from '@/components/ui/useLargeText';
import { useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { missingParts } from '@/utils/hbi';
import { explainScore, markedScore, nameScore } from '@/wording/describeScore';
import { nameSigns } from '@/wording/phrases';
import { useRecentDays } from './useRecentDays';

interface YesterdayLinkProps {
  today: Day;
  onOpen: (day: Day) => void;
}

/** Yesterday's score in one line, or what it still needs. */
export const YesterdayLink = memo(function YesterdayLink(
  props: YesterdayLinkProps,
): ReactElement | null {
  const { today, onOpen } = props;
  const { t } = useWording();
  const stacked = useLargeText();
  const snapshot = useRecentDays(today)?.dayBefore;
  if (!snapshot) return null;
  const text =
    snapshot.total === null
      ? t('today.score.yesterdayNeeds', { count: missingParts(snapshot).length })
      : t('today.score.yesterday', {
          score: markedScore(snapshot, today),
          name: nameScore(snapshot, today, t).toLowerCase(),
        });
  const signs = nameSigns(snapshot.warningSigns, t);
  const spoken = [text.replace('*', ''), explainScore(snapshot, today, t), signs];
  return (
    <Tap
      testID="yesterday"
      role="link"
      label={spoken.filter(Boolean).join('. ')}
      onPress={() => onOpen(snapshot.date)}
      style={[styles.link, stacked && styles.centred]}
    >
      <AppText variant="small" tone="accent" maxScale={1.5} style={styles.words}>
        {text}
      </AppText>
      {signs !== '' && <Icon name="alert-circle" size={16} tone="danger" />}
      {/* The longer wording has room for one icon. */}
      {(signs === '' || snapshot.total !== null) && (
        <Icon name="chevron-forward" size={14} tone="accent" />
      )}
    </Tap>
  );
});

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
  centred: { justifyContent: 'center' },
  words: { flexShrink: 1, letterSpacing: -0.2 },
});
