import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Problem } from '@/components/ui/Problem';
import type { PainScore } from '@/constants/scales';
import { useLastRegionsQuery } from '@/store/api';
import { useWording } from '@/store/hooks';
import type { EntryOf } from '@/types/entry';
import { nameRegions } from '@/wording/describeEntry';
import { Refusal } from '@/utils/refusal';
import { stampRecord } from '@/utils/stamps';
import { BodyMap } from './BodyMap';
import { EntryFrame } from './EntryFrame';
import { PainScale } from './PainScale';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useTimedWhen } from './useWhen';

export function PainForm({ day, original }: FormProps<'pain'>): ReactElement {
  const { t } = useWording();
  const when = useTimedWhen(day, original);
  const [score, setScore] = useState(original?.score ?? null);
  const [regions, setRegions] = useState(original?.regions ?? []);
  const lastRegions = useLastRegionsQuery(undefined, { skip: original !== null }).data ?? [];

  const chooseScore = useCallback((next: PainScore) => {
    setScore(next);
    if (next === 0) setRegions([]);
  }, []);

  const entryWith = (chosen: PainScore): EntryOf<'pain'> => ({
    kind: 'pain',
    ...stampRecord(when.resolve(), original),
    score: chosen,
    regions,
  });
  const form = useEntryForm({
    kind: 'pain',
    original,
    when,
    changed:
      score !== (original?.score ?? null) || String(regions) !== String(original?.regions ?? []),
    build() {
      if (score === null) throw new Refusal('entry.pain.unchosen');
      return entryWith(score);
    },
  });

  const hint = t(score === 0 ? 'entry.pain.whereAtZero' : 'entry.pain.whereHint');
  return (
    <EntryFrame form={form} draft={score === null ? null : entryWith(score)}>
      <Problem message={score === null ? form.valueProblem : undefined} />
      <PainScale value={score} onChange={chooseScore} />
      <Card title={t('entry.pain.where')}>
        <BodyMap chosen={regions} onChange={setRegions} disabled={score === 0} />
        {regions.length > 0 ? (
          <AppText testID="chosen-regions" strong centred tone="accent">
            {nameRegions(regions, t)}
          </AppText>
        ) : (
          <AppText variant="small" centred tone="muted">
            {hint}
          </AppText>
        )}
        {lastRegions.length > 0 && score !== 0 && (
          <Button
            testID="same-regions"
            look="secondary"
            icon="repeat"
            label={t('entry.pain.sameAsLast', {
              regions: nameRegions(lastRegions, t).toLowerCase(),
            })}
            onPress={() => setRegions(lastRegions)}
          />
        )}
      </Card>
    </EntryFrame>
  );
}
