import type { ReactElement } from 'react';
import { InfoScreen } from '@/components/info/InfoScreen';

export default function HelpRoute(): ReactElement {
  return <InfoScreen page="help" />;
}
