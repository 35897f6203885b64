import { memo } from 'react';
import { View } from 'react-native';
import { REGION_BOXES, torsoPicture } from '@/art/torso';
import { Tap } from '@/components/ui/Tap';
import { useScheme } from '@/components/ui/theme';
import { Torso, TORSO_SCALE } from './Torso';
import { PAIN_REGIONS, type PainRegion } from '@/constants/scales';
import { tick } from '@/device/haptics';
import { useWording } from '@/store/hooks';
import { nameRegions } from '@/wording/describeEntry';
import { toggleIn } from '@/utils/toggle';

interface BodyMapProps {
  chosen: PainRegion[];
  onChange: (regions: PainRegion[]) => void;
  disabled: boolean;
}

export const BodyMap = memo(function BodyMap({ chosen, onChange, disabled }: BodyMapProps) {
  const { t } = useWording();
  const svg = torsoPicture({ scheme: useScheme(), chosen });
  return (
    <View role="group" aria-label={t('entry.pain.where')}>
      <Torso svg={svg} faded={disabled}>
        {PAIN_REGIONS.map((region) => {
          const box = REGION_BOXES[region];
          return (
            <Tap
              key={region}
              testID={`region-${region}`}
              role="checkbox"
              checked={chosen.includes(region)}
              disabled={disabled}
              label={nameRegions([region], t)}
              onPress={() => {
                tick();
                onChange(toggleIn(PAIN_REGIONS, chosen, region));
              }}
              style={{
                position: 'absolute',
                left: box.x * TORSO_SCALE,
                top: box.y * TORSO_SCALE,
                width: box.width * TORSO_SCALE,
                height: box.height * TORSO_SCALE,
              }}
            />
          );
        })}
      </Torso>
    </View>
  );
});
