import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bristolPicture } from '@/art/bristol';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { Revealed } from '@/components/ui/RevealingScroll';
import { useScheme } from '@/components/ui/theme';
import { BRISTOL_GROUPS, type BristolGroup, type BristolType } from '@/constants/scales';
import { space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import { nameBristol } from '@/wording/describeEntry';

interface BristolChoicesProps {
  value: BristolType | null;
  onChange: (type: BristolType) => void;
  /** The type is already chosen, so the form opens scrolled to it. */
  showWhatFollows: boolean;
}

export const BristolChoices = memo(function BristolChoices(
  props: BristolChoicesProps,
): ReactElement {
  const { t } = useWording();
  const scheme = useScheme();
  return (
    <View role="radiogroup" aria-label={t('entry.bowel.types')} style={styles.groups}>
      {(Object.keys(BRISTOL_GROUPS) as BristolGroup[]).map((group) => (
        <View key={group} style={styles.group}>
          <AppText variant="small" tone="muted">
            <AppText variant="small" tone="muted" strong style={styles.groupName}>
              {t(`scales.bristolGroup.${group}`)}
            </AppText>
            {group === 'loose' && `  ${t('entry.bowel.looseCounts')}`}
          </AppText>
          {BRISTOL_GROUPS[group].map((type) => (
            <Revealed
              key={type}
              on={type === props.value}
              extent={props.showWhatFollows ? 'always' : 'top'}
            >
              <ChoiceRow
                testID={`bristol-${type}`}
                role="radio"
                checked={type === props.value}
                title={nameBristol(type, t)}
                detail={t(`scales.bristol.${type}.detail`)}
                picture={<Picture svg={bristolPicture(type, scheme)} width={50} />}
                onPress={() => props.onChange(type)}
              />
            </Revealed>
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  groups: { gap: space.sm },
  group: { gap: space.xs },
  groupName: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
