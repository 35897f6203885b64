import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { themedStyles } from '@/components/ui/theme';
import { space } from '@/constants/tokens';
import { useTextScale } from '@/device/textSize';
import { lastDaysRecorded } from '@/utils/dayFigures';
import { mayBeTooLow, pointsSoFar } from '@/utils/hbi';
import { describeSilence } from '@/wording/describeFindings';
import type { SummaryWording } from '@/wording/describeSummary';
import { COLUMN_WIDTHS, LastDayRow } from './LastDayRow';

const DAYS_SHOWN = 3;
/** Under this width, at the usual text size, a row is a sentence and not a line of a table. */
const TABLE_FROM = 280;

export const LastDaysCard = memo(function LastDaysCard(props: {
  wording: SummaryWording;
}): ReactElement {
  const { wording } = props;
  const { t, summary } = wording;
  const styles = useStyles();
  const scale = useTextScale();
  const isTable = useWindowDimensions().width / scale >= TABLE_FROM;
  const { silence, rows } = lastDaysRecorded(summary, DAYS_SHOWN);
  const anyMarked = rows.some(
    ({ snapshot }) => pointsSoFar(snapshot) !== null && mayBeTooLow(snapshot, summary.today),
  );
  return (
    <Card testID="latest-days" title={t('insights.lastDays.title')}>
      <View>
        {isTable && rows.length > 0 && (
          <View aria-hidden style={styles.head}>
            {(['hbi', 'stools', 'pain', 'wellBeing'] as const).map((column) => (
              <AppText
                key={column}
                variant="small"
                tone="muted"
                centred
                style={{ width: COLUMN_WIDTHS[column] * scale }}
              >
                {t(`insights.lastDays.column.${column}`)}
              </AppText>
            ))}
          </View>
        )}
        {silence && (
          <AppText
            testID="silent-days"
            strong={rows.length > 0}
            style={rows.length > 0 && styles.silence}
          >
            {describeSilence(silence, wording)}
          </AppText>
        )}
        {rows.map((row) => (
          <LastDayRow key={row.day} row={row} wording={wording} isTable={isTable} />
        ))}
        {anyMarked && (
          <AppText aria-hidden variant="small" tone="muted">
            {`* ${t('hbi.tooLow')}`}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  head: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: space.xs },
  silence: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.line },
}));
