import type { ReactElement } from 'react';
import { Eyebrow } from '@/components/ui/Copy';
import { Segmented } from '@/components/ui/Segmented';
import { useWording } from '@/store/hooks';
import { LOCALES, WEIGHT_UNITS, type Settings } from '@/types/settings';

interface LanguageAndUnitProps {
  onChange: (patch: Partial<Settings>) => void;
}

/** The two choices that first launch and Settings share. */
export function LanguageAndUnit({ onChange }: LanguageAndUnitProps): ReactElement {
  const { t, locale, weightUnit } = useWording();
  return (
    <>
      <Eyebrow>{t('startup.language')}</Eyebrow>
      <Segmented
        label={t('startup.language')}
        options={LOCALES.map((value) => ({
          value,
          label: t(`startup.locale.${value}`),
          testID: `locale-${value}`,
        }))}
        value={locale}
        onChange={(value) => onChange({ locale: value })}
      />
      <Eyebrow>{t('startup.weightUnit')}</Eyebrow>
      <Segmented
        label={t('startup.weightUnit')}
        options={WEIGHT_UNITS.map((value) => ({
          value,
          label: t(`startup.unit.${value}`),
          testID: `unit-${value}`,
        }))}
        value={weightUnit}
        onChange={(value) => onChange({ weightUnit: value })}
      />
    </>
  );
}
