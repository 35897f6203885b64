import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openDay } from '@/components/calendar/openDay';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import { formatTime } from '@/wording/dateFormats';
import { dayOf } from '@/utils/days';
import { nameDay } from '@/wording/phrases';
import type { BodyProps } from './TopicBodies';

export function RecentNotes({ summary }: BodyProps): ReactElement {
  const styles = useStyles();
  const wording = useWording();
  const today = useToday();
  return (
    <View>
      {summary.notes?.recent.map(({ id, occurredAt, text }) => {
        const day = dayOf(occurredAt);
        const when = `${nameDay(day, today, wording)}, ${formatTime(occurredAt, wording)}`;
        return (
          <Tap
            key={id}
            testID="recent-note"
            label={`${when}: ${text}`}
            accessibilityHint={wording.t('insights.openDay')}
            onPress={() => openDay(day)}
            style={styles.note}
          >
            <AppText variant="small" tone="muted">
              {when}
            </AppText>
            <AppText numberOfLines={3}>{text}</AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.line },
}));
