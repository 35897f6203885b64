import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Problem } from '@/components/ui/Problem';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SubScreen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useWording } from '@/store/hooks';
import { useGeneration, type Generate } from './useGeneration';

interface GenerateFrameProps<Request> {
  kind: 'pdf' | 'csv';
  /** What the form holds. */
  request: Request;
  generate: Generate<Request>;
  /** Whether leaving would lose typed text. */
  typed?: boolean;
  children: ReactNode;
}

/** What both forms share: the button, its progress and its failure. */
export function GenerateFrame<Request>(props: GenerateFrameProps<Request>): ReactElement {
  const { kind, request, generate, typed = false } = props;
  const { t } = useWording();
  const { start, share, problem, isMade } = useGeneration(request, generate);
  const { question } = useLeaveGuard(typed && !isMade);
  return (
    <SubScreen
      title={t(`reports.${kind}.title`)}
      footer={
        <>
          <Problem message={problem} />
          {share !== null && (
            <ProgressBar testID="progress" label={t('reports.making')} share={share} />
          )}
          <Button
            testID="generate"
            label={t(`reports.${kind}.generate`)}
            busy={share !== null}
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
