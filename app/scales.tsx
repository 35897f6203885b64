import type { ReactElement } from 'react';
import { InfoScreen } from '@/components/info/InfoScreen';

export default function ScalesRoute(): ReactElement {
  return <InfoScreen page="scales" />;
}
