import type { ReactElement } from 'react';
import { InfoScreen } from '@/components/info/InfoScreen';

export default function PrivacyRoute(): ReactElement {
  return <InfoScreen page="privacy" />;
}
