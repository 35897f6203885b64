import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnknownLink } from '@/components/navigation/UnknownLink';
import { HelpLink } from '@/components/today/HelpLink';
import { Card } from '@/components/ui/Card';
import { Eyebrow } from '@/components/ui/AppText';
import { SubScreen } from '@/components/ui/Screen';
import { LoadingOrRetry } from '@/components/ui/LoadingOrRetry';
import { space } from '@/constants/tokens';
import { useDayQuery } from '@/store/api';
import { useToday, useWording } from '@/store/hooks';
import type { Day, DiaryDay } from '@/types/records';
import { shortDate } from '@/wording/phrases';
import { CompareTable } from './CompareTable';
import { Disclaimer } from './Disclaimer';
import { isDiaryDay } from './openDay';

function WarningSigns({ day, snapshot }: DiaryDay): ReactElement | null {
  const { locale } = useWording();
  const today = useToday();
  if (snapshot.warningSigns.length === 0) return null;
  return (
    <Card style={styles.signs}>
      <View style={styles.date}>
        <Eyebrow>{shortDate(day, today, locale)}</Eyebrow>
      </View>
      <HelpLink signs={snapshot.warningSigns} />
    </Card>
  );
}

function Comparison({ first, second }: { first: Day; second: Day }): ReactElement {
  const queries = [useDayQuery(first), useDayQuery(second)];
  const unread = queries.find((query) => !query.data || query.isError);
  if (unread) return <LoadingOrRetry query={unread} />;
  const days = queries.flatMap(({ data }) => data ?? []);
  return (
    <>
      {days.map((day) => (
        <WarningSigns key={day.day} {...day} />
      ))}
      <CompareTable days={days} />
      <Disclaimer />
    </>
  );
}

export function CompareScreen(): ReactElement {
  const { first, second } = useLocalSearchParams();
  const { t } = useWording();
  if (!isDiaryDay(first) || !isDiaryDay(second) || first === second) {
    return <UnknownLink />;
  }
  return (
    <SubScreen title={t('calendar.compare')}>
      <Comparison first={first} second={second} />
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  signs: { padding: 0, gap: 0 },
  date: { paddingHorizontal: space.snug, paddingVertical: space.sm },
});
