import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Tap } from '@/components/ui/Tap';
import { themedStyles } from '@/components/ui/theme';
import { LARGE_TEXT_SCALE, space } from '@/constants/tokens';
import { damageShown } from '@/store/diaryStatus';
import { useStoreDispatch, useStoreSelector, useWording } from '@/store/hooks';
import { recallDamage } from '@/store/startup';

/** While a damaged diary is in use, keeps a line under every screen that leads back to the rescue. */
export function DamageLine({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const shown = useStoreSelector((state) => state.diaryStatus.damageSeen);
  useEffect(() => dispatch(recallDamage()), [dispatch]);
  // The line keeps clear of the home bar, so the screens above it need not.
  const insets = useSafeAreaInsets();
  const above = useMemo(() => (shown ? { ...insets, bottom: 0 } : insets), [shown, insets]);
  const [warning, action] = [t('startup.mayBeWrong'), t('startup.whatToDo')];
  return (
    <>
      <SafeAreaInsetsContext value={above}>{children}</SafeAreaInsetsContext>
      {shown && (
        <Tap
          testID="damage-line"
          label={`${warning} ${action}`}
          onPress={() => dispatch(damageShown())}
          style={[styles.line, { paddingBottom: insets.bottom + space.xs }]}
        >
          <AppText variant="small" tone="danger" centred maxScale={LARGE_TEXT_SCALE}>
            {warning}{' '}
            <AppText variant="small" tone="danger" strong maxScale={LARGE_TEXT_SCALE}>
              {action}
            </AppText>
          </AppText>
        </Tap>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { paddingHorizontal: space.md, paddingTop: space.xs, backgroundColor: palette.dangerTint },
}));
