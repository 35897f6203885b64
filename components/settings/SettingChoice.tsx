import type { ReactElement } from 'react';
import { Eyebrow } from '@/components/ui/AppText';
import { Segmented } from '@/components/ui/Segmented';
import { useStoreSelector, useWording } from '@/store/hooks';
import { APPEARANCES, LOCALES, WEIGHT_UNITS, type Settings } from '@/types/settings';

const CHOICES = { locale: LOCALES, weightUnit: WEIGHT_UNITS, appearance: APPEARANCES };

interface SettingChoiceProps {
  name: keyof typeof CHOICES;
  onChange: (patch: Partial<Settings>) => void;
}

export function SettingChoice({ name, onChange }: SettingChoiceProps): ReactElement {
  const { t } = useWording();
  const label = t(`settings.choice.${name}`);
  return (
    <>
      <Eyebrow>{label}</Eyebrow>
      <Segmented
        label={label}
        options={CHOICES[name].map((value) => ({
          value,
          label: t(`settings.option.${value}`),
          testID: `${name === 'weightUnit' ? 'unit' : name}-${value}`,
        }))}
        value={useStoreSelector((state) => state.settings[name])}
        onChange={(value) => onChange({ [name]: value })}
      />
    </>
  );
}
