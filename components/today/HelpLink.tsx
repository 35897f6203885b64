import isEqual from 'fast-deep-equal';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import type { WarningSign } from '@/constants/scales';
import { corner, space } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/device/announce';
import { useWording } from '@/store/hooks';
import { nameSigns } from '@/wording/phrases';

/** Names what the HBI can miss, and leads to "When to get help". Quiet when there is nothing. */
export const HelpLink = memo(function HelpLink(props: { signs: WarningSign[] }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const signs = nameSigns(props.signs, t);
  const tone = signs ? 'danger' : 'muted';
  const help = t('info.help.title');
  useChangeAnnouncement(signs);
  return (
    <Tap
      testID="get-help"
      role="link"
      label={signs ? `${signs}. ${help}` : help}
      onPress={() => router.push('/help')}
      style={[styles.help, useLargeText() && styles.tall, signs !== '' && styles.warning]}
    >
      <Icon name={signs ? 'alert-circle' : 'help-buoy-outline'} size={18} tone={tone} />
      <AppText variant="small" tone={tone} maxScale={1.6} style={styles.helpText}>
        {signs !== '' && (
          <AppText testID="warning-signs" variant="small" tone={tone} maxScale={1.6} strong>
            {`${signs}. `}
          </AppText>
        )}
        {help}
      </AppText>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Tap>
  );
}, isEqual);

const useStyles = themedStyles((palette) => ({
  help: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.snug,
    paddingVertical: space.xs,
    borderBottomLeftRadius: corner.lg - 1,
    borderBottomRightRadius: corner.lg - 1,
  },
  // Room for three lines, so that ticking Blood does not move its own box.
  tall: { minHeight: 90 },
  warning: { backgroundColor: palette.dangerTint },
  helpText: { flex: 1 },
}));
