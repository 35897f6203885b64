import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { wellBeingFace } from '@/art/faces';
import { ReplaceSheet } from '@/components/entry/ReplaceSheet';
import { AppText } from '@/components/ui/AppText';
import { Swell } from '@/components/ui/motion';
import { Picture } from '@/components/ui/Picture';
import { Tap } from '@/components/ui/Tap';
import { themedStyles, useScheme } from '@/components/ui/theme';
import {
  MASS_LEVELS,
  WELL_BEING_LEVELS,
  type MassLevel,
  type WellBeingLevel,
} from '@/constants/scales';
import { corner, space } from '@/constants/tokens';
import { tick } from '@/device/haptics';
import { logDailyValue } from '@/store/entries';
import { useStoreDispatch, useWording } from '@/store/hooks';
import type { DailyEntry } from '@/types/entry';
import type { Day } from '@/types/records';
import { QuickSection } from './QuickSection';

interface AnswerProps {
  testID: string;
  label: string;
  checked: boolean;
  onChoose: () => void;
  children: ReactNode;
}

function Answer({ onChoose, ...tap }: AnswerProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      onPress={() => {
        tick();
        if (!tap.checked) onChoose();
      }}
      style={[styles.answer, tap.checked && styles.chosen]}
      {...tap}
    />
  );
}

interface QuickProps<Level> {
  day: Day;
  value: Level | null;
}

export const QuickWellBeing = memo(function QuickWellBeing({
  day,
  value,
}: QuickProps<WellBeingLevel>): ReactElement {
  const { t } = useWording();
  const scheme = useScheme();
  const dispatch = useStoreDispatch();
  const [asked, setAsked] = useState<DailyEntry | null>(null);
  const entryOf = (level: WellBeingLevel): DailyEntry => ({
    kind: 'well-being',
    date: day,
    value: level,
    updatedAt: '',
  });
  const stored = value === null ? null : entryOf(value);
  const log = (entry: DailyEntry): void => {
    setAsked(null);
    void dispatch(logDailyValue(entry, stored));
  };
  return (
    <>
      <QuickSection
        role="radiogroup"
        title={t('today.wellBeing')}
        note={value === null ? t('today.wellBeingHint') : t(`scales.wellBeing.${value}.name`)}
      >
        {WELL_BEING_LEVELS.map((level) => (
          <Answer
            key={level}
            testID={`quick-well-being-${level}`}
            label={t(`scales.wellBeing.${level}.name`)}
            checked={level === value}
            onChoose={() => (stored ? setAsked : log)(entryOf(level))}
          >
            <Swell active={level === value}>
              <Picture svg={wellBeingFace(level, scheme)} width={44} />
            </Swell>
          </Answer>
        ))}
      </QuickSection>
      {asked && stored && (
        <ReplaceSheet
          stored={stored}
          next={asked}
          onConfirm={() => log(asked)}
          onCancel={() => setAsked(null)}
        />
      )}
    </>
  );
});

export const QuickMass = memo(function QuickMass({
  day,
  value,
}: QuickProps<MassLevel>): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const entryOf = (level: MassLevel): DailyEntry => ({
    kind: 'mass',
    date: day,
    value: level,
    updatedAt: '',
  });
  const stored = value === null ? null : entryOf(value);
  return (
    <QuickSection role="radiogroup" title={t('today.mass')}>
      {MASS_LEVELS.map((level) => (
        <Answer
          key={level}
          testID={`quick-mass-${level}`}
          label={t('entry.mass.row', { answer: t(`scales.mass.${level}.name`) })}
          checked={level === value}
          onChoose={() => dispatch(logDailyValue(entryOf(level), stored))}
        >
          <AppText
            variant="small"
            strong
            tone={level === value ? 'accent' : 'text'}
            style={styles.word}
          >
            {t(`scales.mass.${level}.name`)}
          </AppText>
        </Answer>
      ))}
    </QuickSection>
  );
});

const useStyles = themedStyles((palette) => ({
  answer: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.well,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  word: { paddingHorizontal: space.xs },
}));
