import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { openNewEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLargeText } from '@/components/ui/useLargeText';
import { corner, space } from '@/constants/tokens';
import { tick } from '@/device/haptics';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { logInRow } from '@/store/quickLog';
import type { Day } from '@/types/records';
import { checkShortCuts, isFinding, type Check } from '@/utils/dayRows';
import { phrasesOfCheck } from '@/wording/describeEntry';
import { listOf } from '@/wording/phrases';
import { QuickRow, useJustLogged } from './QuickRow';
import { useRecentDays } from './useRecentDays';

interface WordTileProps extends Pick<TapProps, 'testID' | 'onPress'> {
  text: string;
  label?: string;
  look?: 'wide' | 'oneAnswer' | 'answered';
}

function WordTile({ text, label = text, look, ...tap }: WordTileProps): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  return (
    <Tap label={label} style={[styles.tile, look && styles[look], stacked && styles.full]} {...tap}>
      <AppText variant="small" strong centred tone={look === 'answered' ? 'accent' : 'text'}>
        {text}
      </AppText>
    </Tap>
  );
}

interface ChecksRowProps {
  day: Day;
  answered: Check[];
  points: number | null;
}

/** The lump and the complications. Nothing is carried over from another day without a tap. */
export const ChecksRow = memo(function ChecksRow(props: ChecksRowProps): ReactElement {
  const { day, answered, points } = props;
  const earlier = useRecentDays(day)?.lastChecks ?? [];
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const logged = useJustLogged('checks', day);
  const { neither: open, still } = checkShortCuts(day, answered, earlier);
  const name = (checks: Check[]): string =>
    listOf(checks.flatMap((check) => phrasesOfCheck(check, t)));
  const answer = name(answered);
  const done = open.length === 0;
  const log = (checks: Check[]): void => {
    tick();
    void dispatch(logInRow(checks));
  };
  return (
    <QuickRow
      row="checks"
      day={day}
      points={points}
      status={done ? undefined : answer}
      logged={logged && answer}
    >
      <View style={[styles.tiles, !useIsNarrow() && styles.inset]}>
        {!done && (
          <WordTile
            testID="quick-neither"
            look={open.length === 1 ? 'oneAnswer' : undefined}
            text={open.length === 1 ? name(open) : t('today.checks.neither')}
            label={open.length === 1 ? undefined : `${t('today.checks.neither')}: ${name(open)}`}
            onPress={() => log(open)}
          />
        )}
        {still.length > 0 && (
          <WordTile
            testID="quick-still"
            look="wide"
            text={t('today.checks.still', { what: name(still.filter(isFinding)).toLowerCase() })}
            onPress={() => log(still)}
          />
        )}
        <WordTile
          testID="quick-choose"
          look={done ? 'answered' : undefined}
          text={done ? answer : t('today.checks.choose')}
          label={done ? t('today.checks.change', { answer }) : undefined}
          onPress={() => openNewEntry('checks', day)}
        />
      </View>
    </QuickRow>
  );
}, isEqual);

const useStyles = themedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  inset: { marginHorizontal: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    padding: space.xs,
    borderRadius: corner.md,
    backgroundColor: palette.well,
  },
  wide: { flexGrow: 2 },
  // "Complications" must not break.
  oneAnswer: { minWidth: 104 },
  full: { flexBasis: '100%' },
  answered: {
    paddingHorizontal: space.snug,
    backgroundColor: palette.accentTint,
    boxShadow: `inset 0 0 0 2px ${palette.accent}`,
  },
}));
