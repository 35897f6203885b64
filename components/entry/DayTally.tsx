import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LARGE_TEXT_SCALE, space, TOUCH_TARGET } from '@/constants/tokens';
import { useWording } from '@/store/hooks';

interface DayTallyProps {
  count: number;
  /** Takes back the last save. */
  onUndo?: () => void;
}

/** How many movements a day has after "Save and add another". */
export function DayTally({ count, onUndo }: DayTallyProps): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.line}>
      <AppText
        testID="day-tally"
        variant="small"
        strong
        maxScale={LARGE_TEXT_SCALE}
        style={styles.words}
      >
        {t('entry.bowel.soFar', { count })}
      </AppText>
      {onUndo && (
        <Button
          testID="undo"
          look="plain"
          label={t('common.undo')}
          onPress={onUndo}
          style={styles.undo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -space.sm,
  },
  words: { flex: 1 },
  undo: { minHeight: TOUCH_TARGET, paddingVertical: 0 },
});
