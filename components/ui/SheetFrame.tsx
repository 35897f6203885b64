import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type Text,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, corner, space, TOUCH_TARGET } from '@/constants/tokens';
import { useDialogFocus } from '@/device/dialogFocus';
import { useWording } from '@/store/hooks';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { useTapCounts } from './doubleTap';
import { Fade, Slide } from './motion';
import { outOfReach } from './outOfReach';
import { themedStyles } from './theme';

export interface SheetProps {
  title: string;
  /** Without it nothing dismisses the sheet, as suits work that must not be interrupted. */
  onClose?: () => void;
  children: ReactNode;
}

interface SheetFrameProps extends SheetProps {
  /** False while it slides away. */
  open: boolean;
  inFront: boolean;
}

export function SheetFrame(props: SheetFrameProps): ReactElement {
  const { title, onClose, open, inFront } = props;
  const styles = useStyles();
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const scrimTapCounts = useTapCounts();
  const heading = useRef<Text>(null);
  useDialogFocus(inFront, heading, () => onClose?.());
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={inFront}
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.layer, !inFront && styles.untouchable]}
      {...outOfReach(!inFront)}
    >
      <Fade shown={open} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.room, { paddingTop: insets.top + space.lg }]}
      >
        <Pressable
          testID="scrim"
          accessible={false}
          tabIndex={-1}
          onPress={(event) => scrimTapCounts(event) && onClose?.()}
          style={StyleSheet.absoluteFill}
        />
        <Slide shown={open} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText
              ref={heading}
              role="heading"
              aria-level={2}
              variant="subheading"
              style={styles.title}
            >
              {title}
            </AppText>
            {onClose && (
              <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
            )}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {props.children}
          </ScrollView>
        </Slide>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  room: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    backgroundColor: palette.surface,
  },
  header: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingTop: space.sm,
  },
  title: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  content: { padding: space.md, paddingTop: space.xs, gap: space.sm },
}));
