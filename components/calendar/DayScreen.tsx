import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddMenu } from '@/components/entry/AddMenu';
import { UnknownLink } from '@/components/navigation/UnknownLink';
import { ABOVE_TILES, DayView } from '@/components/today/DayView';
import { LaterEntries } from '@/components/today/LooseEnds';
import { Button } from '@/components/ui/Button';
import { SubScreen } from '@/components/ui/Screen';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLeaveScreen } from '@/components/ui/useLeaveScreen';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import { dayPath, shiftDay } from '@/utils/days';
import { formatDay } from '@/wording/dateFormats';
import { nameDay } from '@/wording/phrases';
import { Disclaimer } from './Disclaimer';
import { isDiaryDay, openDay } from './openDay';

export function DayScreen(): ReactElement {
  const { date } = useLocalSearchParams();
  const wording = useWording();
  const { t, locale } = wording;
  const today = useToday();
  const narrow = useIsNarrow();
  const leaveScreen = useLeaveScreen();
  const [adding, setAdding] = useState(false);
  // Left open overnight, it would take the morning's answers.
  const [openedOn] = useState(today);
  const outdated = useIsFocused() && openedOn !== today;
  useEffect(() => {
    if (outdated) leaveScreen();
  }, [outdated, leaveScreen]);
  if (!isDiaryDay(date)) return <UnknownLink />;
  return (
    <SubScreen
      title={formatDay(date, 'weekdayMedium', locale)}
      subtitle={
        date === today || date === shiftDay(today, -1) ? nameDay(date, today, wording) : undefined
      }
      toastsOnTopUntil={ABOVE_TILES}
      shownPath={dayPath(date)}
      action={
        date <= today && (
          <Button
            testID="add"
            look="plain"
            icon="add-circle"
            label={t('calendar.add')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <View style={narrow && styles.narrow}>
        <DayView day={date} onOpenDay={openDay} note={<Disclaimer />}>
          {date > today && <LaterEntries after={date} />}
        </DayView>
      </View>
      {adding && <AddMenu day={date} onClose={() => setAdding(false)} />}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  // The seven Bristol pictures need the room that Today gives them.
  narrow: { marginHorizontal: space.xs - space.sm },
});
