import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SubScreen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useWording } from '@/store/hooks';
import type { FileForm } from './useFileForm';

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
  const { start, progress, problem, isMade } = form;
  const { question } = useLeaveGuard(typed && !isMade);
  return (
    <SubScreen
      title={t(`reports.${kind}.title`)}
      footer={
        <>
          <Problem message={problem} />
          {progress !== null && (
            <ProgressBar testID="progress" label={t('reports.making')} share={progress} />
          )}
          <Button
            testID="generate"
            label={t(`reports.${kind}.generate`)}
            busy={progress !== null}
            onPress={start}
          />
        </>
      }
    >
      {props.children}
      {question}
    </SubScreen>
  );
}
