import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SubScreen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useWording } from '@/store/hooks';
import type { FileForm } from './useFileForm';

/** Progress moves in this many steps, so that it costs few renders. */
const STEPS = 10;

interface GenerateFrameProps<Fields> {
  kind: 'pdf' | 'csv';
  form: FileForm<Fields>;
  /** Whether leaving would lose typed text. */
  typed?: boolean;
  children: ReactNode;
}

/** What both forms share: the button, its progress and its failure. */
export function GenerateFrame<Fields>(props: GenerateFrameProps<Fields>): ReactElement {
  const { kind, form, typed = false } = props;
  const { t } = useWording();
  const { start, busy, problem, isMade } = form;
  const [progress, setProgress] = useState(0);
  const { question } = useLeaveGuard(typed && !isMade);
  return (
    <SubScreen
      title={t(`reports.${kind}.title`)}
      footer={
        <>
          <Problem message={problem} />
          {busy && <ProgressBar testID="progress" label={t('reports.making')} share={progress} />}
          <Button
            testID="generate"
            label={t(`reports.${kind}.generate`)}
            busy={busy}
            onPress={() => start((done) => setProgress(Math.floor(done * STEPS) / STEPS))}
          />
        </>
      }
    >
      {props.children}
      {question}
    </SubScreen>
  );
}
