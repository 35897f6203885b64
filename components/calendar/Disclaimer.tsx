import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useWording } from '@/store/hooks';

export function Disclaimer(): ReactElement {
  return (
    <AppText testID="disclaimer" variant="small" tone="muted" centred>
      {useWording().t('hbi.disclaimer')}
    </AppText>
  );
}
