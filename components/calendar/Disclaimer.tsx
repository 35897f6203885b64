import type { ReactElement } from 'react';
import { Copy } from '@/components/ui/Copy';
import { useWording } from '@/store/hooks';

export function Disclaimer(): ReactElement {
  return (
    <Copy testID="disclaimer" variant="small" tone="muted" centred>
      {useWording().t('hbi.disclaimer')}
    </Copy>
  );
}
