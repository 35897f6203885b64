import { memo, useState, type ReactElement } from 'react';
import { wellBeingPicture } from '@/art/weather';
import { ReplaceSheet } from '@/components/entry/ReplaceSheet';
import { useScheme } from '@/components/ui/theme';
import { WELL_BEING_LEVELS, type WellBeingLevel } from '@/constants/scales';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { logInRow } from '@/store/quickLog';
import type { DailyEntry } from '@/types/entry';
import type { Day } from '@/types/records';
import { mustAskToReplace } from '@/utils/dayRows';
import { answerFor } from '@/utils/entries';
import { QuickRow, useJustLogged } from './QuickRow';
import { Tile, Tiles } from './Tiles';

interface WellBeingRowProps {
  day: Day;
  value: WellBeingLevel | null;
}

export const WellBeingRow = memo(function WellBeingRow(props: WellBeingRowProps): ReactElement {
  const { day, value } = props;
  const { t } = useWording();
  const scheme = useScheme();
  const dispatch = useStoreDispatch();
  const logged = useJustLogged('well-being', day);
  const [asked, setAsked] = useState<DailyEntry | null>(null);
  // The question ends with its day, as when it is left open overnight.
  if (asked && asked.date !== day) setAsked(null);
  const stored = value === null ? null : answerFor('well-being', day, value);
  const status = value === null ? undefined : t(`scales.wellBeing.${value}.name`);

  const log = (entry: DailyEntry): void => {
    setAsked(null);
    void dispatch(logInRow([entry]));
  };
  const choose = (level: WellBeingLevel): void => {
    const next = answerFor('well-being', day, level);
    if (!stored) log(next);
    else if (mustAskToReplace(stored, next, true)) setAsked(next);
  };
  return (
    <QuickRow row="well-being" day={day} points={value} status={status} logged={logged && status}>
      <Tiles role="radiogroup" label={t('today.row.well-being')}>
        {WELL_BEING_LEVELS.map((level) => (
          <Tile
            key={level}
            testID={`quick-well-being-${level}`}
            role="radio"
            checked={level === value}
            label={t(`scales.wellBeing.${level}.name`)}
            svg={wellBeingPicture(level, scheme)}
            caption={t(`scales.wellBeing.${level}.short`)}
            lit={level === value}
            onPress={() => choose(level)}
          />
        ))}
      </Tiles>
      {asked && stored && (
        <ReplaceSheet
          pairs={[{ stored, next: asked }]}
          onConfirm={() => log(asked)}
          onCancel={() => setAsked(null)}
        />
      )}
    </QuickRow>
  );
});
