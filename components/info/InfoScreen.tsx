import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AppText } from '@/components/ui/AppText';
import { SubScreen } from '@/components/ui/Screen';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { dial } from '@/device/dial';
import { deviceRegion } from '@/device/region';
import { useStoreDispatch, useWording } from '@/store/hooks';
import { showToast } from '@/store/toasts';
import { infoSections, type InfoPage } from '@/wording/infoPages';

/** One of the fixed pages: when to get help, the scales, or privacy. */
export function InfoScreen({ page }: { page: InfoPage }): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  const dispatch = useStoreDispatch();
  const ring = (number: string): void =>
    void dial(number).catch(() =>
      dispatch(showToast(t('info.help.cannotDial', { number }), 'failure')),
    );
  return (
    <SubScreen title={t(`info.${page}.title`)}>
      {infoSections(page, t, deviceRegion()).map(({ name, heading, lines, call }) => (
        <Card key={name} style={name === 'emergency' && styles.urgent}>
          <AppText
            role="heading"
            aria-level={2}
            variant="subheading"
            tone={name === 'emergency' ? 'danger' : 'text'}
          >
            {heading}
          </AppText>
          {lines.map(({ text, bullet }) => (
            <View key={text} style={styles.line}>
              {bullet && <AppText aria-hidden>•</AppText>}
              <AppText style={styles.text}>{text}</AppText>
            </View>
          ))}
          {call && (
            <Button
              testID={`call-${call.number}`}
              look={name === 'emergency' ? 'danger' : 'secondary'}
              icon="call-outline"
              label={call.label}
              onPress={() => ring(call.number)}
            />
          )}
        </Card>
      ))}
    </SubScreen>
  );
}

const useStyles = themedStyles((palette) => ({
  urgent: { borderColor: palette.danger },
  line: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
}));
