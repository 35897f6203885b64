import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Problem';
import { Revealed } from '@/components/ui/RevealingScroll';
import { PAIN_SCORES, type PainScore } from '@/constants/scales';
import { space, TOUCH_TARGET } from '@/constants/tokens';
import { useLastRegionsQuery } from '@/store/api';
import { useWording } from '@/store/hooks';
import type { Change } from '@/types/entry';
import { Refusal } from '@/utils/refusal';
import { stampRecord } from '@/utils/stamps';
import { nameRegions } from '@/wording/describeEntry';
import { BodyMap } from './BodyMap';
import { EntryFrame } from './EntryFrame';
import { PainScale } from './PainScale';
import { QuestionHeading } from './Question';
import { useEntryForm, type FormProps } from './useEntryForm';
import { useTimedWhen } from './useWhen';

export function PainForm({ day, original, tapped, show }: FormProps<'pain'>): ReactElement {
  const { t } = useWording();
  const when = useTimedWhen(day, original);
  const opened = original?.score ?? PAIN_SCORES.find((score) => `${score}` === tapped) ?? null;
  const [score, setScore] = useState(opened);
  // Kept through a slip to 0, and dropped only when 0 is saved.
  const [marked, setMarked] = useState(original?.regions ?? []);
  const regions = score === 0 ? [] : marked;
  const lastRegions =
    useLastRegionsQuery(undefined, { skip: !!original?.regions.length }).data ?? [];

  const changeTo = (chosen: PainScore): Change => ({
    before: original,
    after: { kind: 'pain', ...stampRecord(when.resolve(), original), score: chosen, regions },
  });
  const form = useEntryForm({
    kind: 'pain',
    original,
    when,
    changed: score !== (original?.score ?? null) || !isEqual(regions, original?.regions ?? []),
    build() {
      if (score === null) throw new Refusal('entry.pain.unchosen');
      return [changeTo(score)];
    },
  });

  const hint = t(score === 0 ? 'entry.pain.whereAtZero' : 'entry.pain.whereHint');
  return (
    <EntryFrame form={form} changes={score === null ? [] : [changeTo(score)]}>
      <Problem message={score === null ? form.valueProblem : undefined} />
      <QuestionHeading text={t('entry.pain.question')} hint={t('entry.pain.hint')} />
      <PainScale value={score} onChange={setScore} reveal={opened !== null && !show} />
      <Revealed on={show === 'places'} style={styles.places}>
        {lastRegions.length > 0 && (
          <Button
            testID="same-regions"
            look="secondary"
            icon="repeat"
            disabled={score === 0}
            label={t('entry.pain.sameAsLast', {
              regions: nameRegions(lastRegions, t).toLowerCase(),
            })}
            onPress={() => setMarked(lastRegions)}
            style={styles.same}
          />
        )}
        <Card title={t('entry.pain.where')}>
          <BodyMap chosen={regions} onChange={setMarked} disabled={score === 0} />
          {regions.length > 0 ? (
            <AppText testID="chosen-regions" strong centred tone="accent">
              {nameRegions(regions, t)}
            </AppText>
          ) : (
            <AppText variant="small" centred tone="muted">
              {hint}
            </AppText>
          )}
        </Card>
      </Revealed>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  places: { gap: space.sm },
  same: { minHeight: TOUCH_TARGET, paddingVertical: 0 },
});
