import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { bristolPicture } from '@/art/bristol';
import { openNewEntry } from '@/components/entry/openEntry';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Tap } from '@/components/ui/Tap';
import { themedStyles, useScheme } from '@/components/ui/theme';
import { BRISTOL_GROUPS, type BristolType } from '@/constants/scales';
import { corner } from '@/constants/tokens';
import { tick } from '@/device/haptics';
import { logMovementNow } from '@/store/entries';
import { useStoreDispatch, useToday, useWording } from '@/store/hooks';
import type { Day } from '@/types/records';
import { QuickSection } from './QuickSection';

/** One tap logs a movement now. A past day has no "now", so there the tap opens the form. */
export const BristolStrip = memo(function BristolStrip({ day }: { day: Day }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const scheme = useScheme();
  const dispatch = useStoreDispatch();
  const isToday = day === useToday();

  const choose = (type: BristolType): void => {
    tick();
    if (isToday) void dispatch(logMovementNow(type));
    else openNewEntry('bowel', day, type);
  };

  return (
    <QuickSection
      role="group"
      title={t('today.movement')}
      note={t(isToday ? 'today.movementHint' : 'today.movementHintPast')}
      tight
    >
      {Object.entries(BRISTOL_GROUPS).map(([group, types]) => (
        <View key={group} style={[styles.group, { flexGrow: types.length }]}>
          {types.map((type) => (
            <Tap
              key={type}
              testID={`quick-bristol-${type}`}
              label={t(isToday ? 'today.logMovement' : 'today.addMovement', {
                type,
                name: t(`scales.bristol.${type}.name`),
              })}
              onPress={() => choose(type)}
              style={styles.type}
            >
              <Picture svg={bristolPicture(type, scheme)} width={42} />
              <AppText variant="small" strong maxScale={1.6}>
                {type}
              </AppText>
            </Tap>
          ))}
        </View>
      ))}
    </QuickSection>
  );
});

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: 'row', borderRadius: corner.md, backgroundColor: palette.well },
  type: { flexGrow: 1, alignItems: 'center', paddingBottom: 2 },
}));
