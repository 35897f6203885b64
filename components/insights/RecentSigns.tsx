import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { corner, space } from '@/constants/tokens';
import { describeRecentSigns } from '@/wording/describeInsight';
import type { Telling } from '@/wording/describeSummary';

/** What a low HBI can hide, named beside it. Absent when there is nothing. */
export function RecentSigns({ telling }: { telling: Telling }): ReactElement | null {
  const styles = useStyles();
  const signs = describeRecentSigns(telling);
  if (signs === '') return null;
  const help = telling.t('info.help.title');
  return (
    <Tap
      testID="recent-signs"
      role="link"
      label={`${signs}. ${help}`}
      onPress={() => router.push('/help')}
      style={styles.signs}
    >
      <AppText variant="small" tone="danger">
        <AppText variant="small" tone="danger" strong>
          {`${signs}. `}
        </AppText>
        {help}
      </AppText>
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  signs: { padding: space.sm, borderRadius: corner.sm, backgroundColor: palette.dangerTint },
}));
