import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddMenu } from '@/components/entry/AddMenu';
import { DayView } from '@/components/today/DayView';
import { Button } from '@/components/ui/Button';
import { SubScreen } from '@/components/ui/Screen';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { space } from '@/constants/tokens';
import { useToday, useWording } from '@/store/hooks';
import { dayPath } from '@/utils/days';
import { formatDay } from '@/wording/dateFormats';
import { Disclaimer } from './Disclaimer';
import { isDiaryDay, openDay } from './openDay';

export function DayScreen(): ReactElement {
  const { date } = useLocalSearchParams();
  const { t, locale } = useWording();
  const today = useToday();
  const narrow = useIsNarrow();
  const [adding, setAdding] = useState(false);
  if (!isDiaryDay(date)) return <Redirect href="/calendar" />;
  return (
    <SubScreen
      title={formatDay(date, 'weekdayMedium', locale)}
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
        <DayView day={date} onOpenDay={openDay} note={<Disclaimer />} />
      </View>
      {adding && <AddMenu day={date} onClose={() => setAdding(false)} />}
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  // The seven Bristol pictures need the room that Today gives them.
  narrow: { marginHorizontal: space.xs - space.md },
});
