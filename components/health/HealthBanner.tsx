import type { ReactElement } from 'react';
import { openHealthSettings } from '@/device/health';
import { HEALTH_APP } from '@/store/health';
import { useWording } from '@/store/hooks';
import type { HealthAccess } from '@/types/health';
import { Banner } from '@/components/ui/Banner';

interface HealthBannerProps {
  access: HealthAccess;
  linked: boolean;
  /** Whether the user has just tried to connect. Before that, having no access is no news. */
  asked: boolean;
}

/** What the health store is not allowing, and how to allow it. */
export function HealthBanner({ access, linked, asked }: HealthBannerProps): ReactElement | null {
  const { t } = useWording();
  if (access === 'unavailable') return <Banner message={t(`${HEALTH_APP}.unavailable`)} />;
  if (access === 'granted' || !(linked || asked)) return null;
  const app = t(`${HEALTH_APP}.name`);
  const cause = {
    denied: linked ? t('health.withdrawn', { app }) : t('health.denied'),
    'read-only': t(`${HEALTH_APP}.readOnly`),
    'write-only': t('health.writeOnly', { app }),
  }[access];
  return (
    <Banner
      message={`${cause} ${t(`${HEALTH_APP}.howToAllow`)}`}
      remedy={{ label: t('health.open', { app }), onPress: openHealthSettings }}
    />
  );
}
