import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { openNewEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLargeText } from '@/components/ui/useLargeText';
import { useLettersPerLine } from '@/components/ui/useLettersPerLine';
import { corner, space } from '@/constants/tokens';
import { tick } from '@/device/haptics';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { logInRow } from '@/store/quickLog';
import type { Day } from '@/types/records';
import { checkShortCuts, isFinding, type Check } from '@/utils/dayRows';
import { describeChecks, phrasesOfChecks } from '@/wording/describeEntry';
import { namesWithin } from '@/wording/phrases';
import { QuickRow, useJustLogged } from './QuickRow';
import { useRecentDays } from './useRecentDays';

const MAX_SCALE = 1.15;
/** The width of "Neither" and of "Choose…". */
const SHORT_TILE = 72;
/** What "complications" needs, so as not to break. */
const LONG_WORD_TILE = 104;

interface WordTileProps extends Pick<TapProps, 'testID' | 'onPress'> {
  text: string;
  label?: string;
  /** Without one, it shares what room there is. */
  width?: number;
  answered?: boolean;
}

function WordTile({ text, label = text, width, answered, ...tap }: WordTileProps): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  const size = stacked ? styles.full : width ? { width } : styles.sharing;
  return (
    <Tap label={label} style={[styles.tile, size, answered && styles.answered]} {...tap}>
      <AppText
        variant="small"
        strong
        centred
        tone={answered ? 'accent' : 'text'}
        maxScale={stacked ? undefined : MAX_SCALE}
      >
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
  const answer = describeChecks(answered, t);
  const done = open.length === 0;
  const log = (checks: Check[]): void => {
    tick();
    void dispatch(logInRow(checks));
  };

  // Beside Still, the other tiles take only what they need. With one question left on a narrow
  // screen that is not enough, so Choose gives way: the heading opens the same form.
  const narrow = useIsNarrow();
  const hasStill = still.length > 0;
  const hasChoose = !(hasStill && narrow && open.length === 1);
  const neitherWidth = open.length === 1 ? LONG_WORD_TILE : SHORT_TILE;
  const besideStill = neitherWidth + (hasChoose ? SHORT_TILE : 0) + (narrow ? space.md : space.xl);
  const stillLetters = 2 * useLettersPerLine(besideStill, MAX_SCALE);
  const lineLetters = useLettersPerLine(3 * space.xl, MAX_SCALE);
  const sayStill = (letters: number): string => {
    const findings = phrasesOfChecks(still.filter(isFinding), t);
    const room = letters - t('today.checks.still', { what: '' }).length;
    return t('today.checks.still', { what: namesWithin(findings, room, t) });
  };
  const nothing = describeChecks(open, t);
  return (
    <QuickRow
      row="checks"
      day={day}
      points={points}
      status={done ? undefined : describeChecks(answered, t, lineLetters)}
      logged={logged && answer}
    >
      <View style={[styles.tiles, !narrow && styles.inset]}>
        {!done && (
          <WordTile
            testID="quick-neither"
            width={hasStill ? neitherWidth : undefined}
            text={open.length === 1 ? nothing : t('today.checks.neither')}
            label={open.length === 1 ? nothing : `${t('today.checks.neither')}: ${nothing}`}
            onPress={() => log(open)}
          />
        )}
        {hasStill && (
          <WordTile
            testID="quick-still"
            text={sayStill(stillLetters)}
            label={sayStill(Infinity)}
            onPress={() => log(still)}
          />
        )}
        {hasChoose && (
          <WordTile
            testID="quick-choose"
            width={hasStill ? SHORT_TILE : undefined}
            answered={done}
            text={done ? describeChecks(answered, t, 2 * lineLetters) : t('today.checks.choose')}
            label={done ? t('today.checks.change', { answer }) : undefined}
            onPress={() => openNewEntry('checks', day)}
          />
        )}
      </View>
    </QuickRow>
  );
}, isEqual);

const useStyles = themedStyles((palette) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  inset: { marginHorizontal: space.sm },
  tile: { minHeight: 50, padding: 2, borderRadius: corner.md, backgroundColor: palette.well },
  sharing: { flex: 1 },
  full: { flexBasis: '100%' },
  answered: {
    paddingHorizontal: space.snug,
    backgroundColor: palette.accentTint,
    boxShadow: `inset 0 0 0 2px ${palette.accent}`,
  },
}));
