import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { Problem } from '@/components/ui/Problem';
import { RangeFields } from '@/components/ui/RangeFields';
import { SubScreen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { STAGES, type Generation, type Stage } from '@/store/generate';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import type { DayRange, GeneratedFile } from '@/types/records';
import { lastDays } from '@/utils/ranges';
import { FileScreen } from './FileScreen';

const DEFAULT_DAYS = 30;

interface GenerateFrameProps {
  kind: 'pdf' | 'csv';
  /** Whether leaving would lose typed text. */
  typed?: boolean;
  generate(range: DayRange, onStage: (stage: Stage) => void): Generation;
  children: ReactNode;
}

/** What both forms share: the range, progress and failure, and then the files that were made. */
export function GenerateFrame(props: GenerateFrameProps): ReactElement {
  const { kind, typed = false } = props;
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const today = useToday();
  const [range, setRange] = useState(() => lastDays(DEFAULT_DAYS, today));
  const [stage, setStage] = useState<Stage>('reading');
  const [made, setMade] = useState<GeneratedFile[] | null>(null);
  const { run, busy, problem, clear } = useAction();
  const { question } = useLeaveGuard(typed && !made);

  if (made) return <FileScreen files={made} />;
  const step = { step: STAGES.indexOf(stage) + 1, steps: STAGES.length };
  return (
    <SubScreen
      title={t(`reports.${kind}.title`)}
      footer={
        <>
          <Problem message={problem?.message} />
          {busy && (
            <AppText testID="progress" aria-live="polite" variant="small" tone="muted" centred>
              {t(`reports.stage.${stage}`, step)}
            </AppText>
          )}
          <Button
            testID="generate"
            label={t(`reports.${kind}.generate`)}
            busy={busy}
            onPress={() =>
              run(async () => setMade(await dispatch(props.generate(range, setStage))))
            }
          />
        </>
      }
    >
      <Card title={t('reports.dates')}>
        <RangeFields
          range={range}
          onChange={(next) => {
            setRange(next);
            clear();
          }}
        />
      </Card>
      {props.children}
      {question}
    </SubScreen>
  );
}
