import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { corner, space } from '@/constants/tokens';
import { useWording } from '@/store/hooks';
import type { DiaryRecords } from '@/types/records';
import { warningSignsOf } from '@/utils/warningSigns';
import { listOf } from '@/wording/phrases';

/** Names what the HBI can miss, and leads to "When to get help". Quiet when there is nothing. */
export const HelpLink = memo(
  function HelpLink({ records }: { records: DiaryRecords }): ReactElement {
    const styles = useStyles();
    const { t } = useWording();
    const signs = listOf(warningSignsOf(records).map((sign) => t(`hbi.sign.${sign}`)));
    const tone = signs ? 'danger' : 'muted';
    const help = t('info.help.title');
    return (
      <Tap
        testID="get-help"
        role="link"
        label={signs ? `${signs}. ${help}` : help}
        onPress={() => router.push('/help')}
        style={[styles.help, signs !== '' && styles.warning]}
      >
        <Icon name={signs ? 'alert-circle' : 'help-buoy-outline'} size={18} tone={tone} />
        <AppText variant="small" tone={tone} style={styles.helpText}>
          {signs !== '' && (
            <AppText testID="warning-signs" variant="small" tone={tone} strong>
              {`${signs}. `}
            </AppText>
          )}
          {help}
        </AppText>
        <Icon name="chevron-forward" size={16} tone={tone} />
      </Tap>
    );
  },
  (previous, next) => `${warningSignsOf(previous.records)}` === `${warningSignsOf(next.records)}`,
);

const useStyles = themedStyles((palette) => ({
  help: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.snug,
    paddingVertical: space.xs,
    borderBottomLeftRadius: corner.lg - 1,
    borderBottomRightRadius: corner.lg - 1,
  },
  warning: { backgroundColor: palette.dangerTint },
  helpText: { flex: 1 },
}));
