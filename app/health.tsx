import type { ReactElement } from 'react';
import { PhoneOnly } from '@/components/settings/PhoneOnly';
import { HealthScreen } from '@/components/health/HealthScreen';

export default function HealthRoute(): ReactElement {
  return (
    <PhoneOnly feature="health">
      <HealthScreen />
    </PhoneOnly>
  );
}
