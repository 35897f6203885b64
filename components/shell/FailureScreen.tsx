import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { PlainScreen } from '@/components/ui/PlainScreen';
import { useWording } from '@/store/hooks';

interface FailureScreenProps {
  title: string;
  lines: string[];
  retryLabel?: string;
  onRetry: () => void;
  children?: ReactNode;
}

export function FailureScreen(props: FailureScreenProps): ReactElement {
  const { title, lines, retryLabel, onRetry, children } = props;
  const { t } = useWording();
  return (
    <PlainScreen>
      <Card testID="failure">
        <AppText role="heading" aria-level={1} variant="heading">
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} tone="muted">
            {line}
          </AppText>
        ))}
      </Card>
      <Button testID="retry" label={retryLabel ?? t('common.retry')} onPress={onRetry} />
      {children}
    </PlainScreen>
  );
}
