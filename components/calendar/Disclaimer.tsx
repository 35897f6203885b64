import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Copy } from '@/components/ui/Copy';

export function Disclaimer(): ReactElement {
  return (
    <Copy testID="disclaimer" variant="small" tone="muted" centred>
      {useTranslation().t('hbi.disclaimer')}
    </Copy>
  );
}
