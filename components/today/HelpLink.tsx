import isEqual from 'fast-deep-equal';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { useLargeText } from '@/components/ui/useLargeText';
import { useLettersPerLine } from '@/components/ui/useLettersPerLine';
import type { WarningSign } from '@/constants/scales';
import { corner, space, TOUCH_TARGET, typeScale } from '@/constants/tokens';
import { useChangeAnnouncement } from '@/device/announce';
import { useTextScale } from '@/device/textSize';
import { useWording } from '@/store/hooks';
import { nameSigns } from '@/wording/phrases';

const MAX_SCALE = 1.6;
const NO_BREAK_SPACE = '\u00a0';
/** The two icons, and the space around them. */
const BESIDE_WORDS = 70;

interface HelpLinkProps {
  signs: WarningSign[];
  /** Keeps to one height, and counts the signs that do not fit. */
  brief?: boolean;
}

/** Names what the HBI can miss, and leads to "When to get help". Quiet when there is nothing. */
export const HelpLink = memo(function HelpLink({ signs, brief }: HelpLinkProps): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const scale = Math.min(useTextScale(), MAX_SCALE);
  const lines = useLargeText() ? 3 : 2;
  const help = t('info.help.title');
  const room = lines * useLettersPerLine(BESIDE_WORDS, MAX_SCALE) - help.length;
  const all = nameSigns(signs, t);
  const tone = all ? 'danger' : 'muted';
  const minHeight = Math.max(TOUCH_TARGET, lines * typeScale.small.line * scale + space.sm);
  useChangeAnnouncement(all);
  return (
    <Tap
      testID="get-help"
      role="link"
      label={all ? `${all}. ${help}` : help}
      onPress={() => router.push('/help')}
      style={[styles.help, { minHeight }, all !== '' && styles.warning]}
    >
      <Icon name={all ? 'alert-circle' : 'help-buoy-outline'} size={18} tone={tone} />
      <AppText variant="small" tone={tone} maxScale={MAX_SCALE} style={styles.helpText}>
        {all !== '' && (
          <AppText testID="warning-signs" variant="small" tone={tone} maxScale={MAX_SCALE} strong>
            {`${brief ? nameSigns(signs, t, room) : all}. `}
          </AppText>
        )}
        {help.replaceAll(' ', NO_BREAK_SPACE)}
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
    paddingHorizontal: space.snug,
    paddingVertical: space.xs,
    borderBottomLeftRadius: corner.lg - 1,
    borderBottomRightRadius: corner.lg - 1,
  },
  warning: { backgroundColor: palette.dangerTint },
  helpText: { flex: 1 },
}));
