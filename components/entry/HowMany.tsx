import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useWording } from '@/store/hooks';
import { NumberKeys } from './NumberKeys';

const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

interface HowManyProps {
  value: number;
  onChange: (count: number) => void;
}

export const HowMany = memo(function HowMany(props: HowManyProps): ReactElement {
  const { t } = useWording();
  return (
    <Card title={t('entry.bowel.howMany')}>
      <AppText variant="small" tone="muted">
        {t('entry.bowel.howManyHint')}
      </AppText>
      <NumberKeys
        name="count"
        label={t('entry.bowel.howMany')}
        numbers={COUNTS}
        speak={(count) => t('today.movementCount', { count })}
        {...props}
      />
    </Card>
  );
});
