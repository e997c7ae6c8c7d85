import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  ActionButton,
  AppText,
  Badge,
  Card,
  Heading,
  layoutStyles,
} from '../../components';
import { MORE_STRINGS, RADIUS, SPACING } from '../../constants';
import {
  formatDollars,
  formatTimeRange,
  formatZoned,
  getHalfPotState,
  getWinnerShareCents,
  isTotalOutdated,
  type HalfPot,
} from '../../domain';
import {
  useAppTheme,
  useClockValue,
  useContentIndex,
  useGuideNavigation,
  useServices,
  useTimeFormatter,
} from '../../hooks';

const STRINGS = MORE_STRINGS.halfPot;

interface HalfPotProps {
  halfPot: HalfPot;
}

interface FactRowProps {
  label: string;
  value: string;
}

function FactRow({ label, value }: FactRowProps): ReactElement {
  return (
    <View style={layoutStyles.spread}>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <AppText tabular variant="detail">
        {value}
      </AppText>
    </View>
  );
}

function PhaseBadge({ halfPot }: HalfPotProps): ReactElement {
  const formatTime = useTimeFormatter();
  const phase = useClockValue(nowMs => getHalfPotState(halfPot, nowMs).phase);
  const opensAtMs = useClockValue(
    nowMs => getHalfPotState(halfPot, nowMs).opensAtMs,
  );
  switch (phase) {
    case 'beforeSales':
      return (
        <Badge
          label={STRINGS.formatOpens(
            formatTime(opensAtMs ?? halfPot.salesOpenAt),
          )}
          tint="blue"
          icon={faClock}
        />
      );
    case 'onSale':
      return <Badge label={STRINGS.onSale} tint="green" icon={faTicket} />;
    default:
      return (
        <Badge label={STRINGS[phase]} tint="indigo" icon={faFlagCheckered} />
      );
  }
}

function WinningNumber({
  halfPot: { winningNumber, claimDeadlineAt },
}: HalfPotProps): ReactElement {
  const theme = useAppTheme();
  const formatTime = useTimeFormatter();
  return (
    <View style={[styles.winner, { backgroundColor: theme.tints.indigo.soft }]}>
      <AppText variant="label" color="indigo">
        {STRINGS.winningNumber}
      </AppText>
      <AppText tabular selectable variant="pageTitle">
        {winningNumber}
      </AppText>
      {claimDeadlineAt !== undefined && (
        <AppText variant="detail">
          {STRINGS.formatClaim(formatTime(claimDeadlineAt))}
        </AppText>
      )}
    </View>
  );
}

export function HalfPotCard({ halfPot }: HalfPotProps): ReactElement {
  const theme = useAppTheme();
  const { bundle, featuresByKind } = useContentIndex();
  const { showOnMap } = useGuideNavigation();
  const formatTime = useTimeFormatter();
  const isOnline = useStore(
    useServices().content.store,
    state => state.isOnline,
  );
  const isOutdated = useClockValue(nowMs =>
    isTotalOutdated(halfPot, nowMs, isOnline),
  );
  const isDrawn = useClockValue(
    nowMs => getHalfPotState(halfPot, nowMs).phase === 'drawn',
  );
  const { totalCents, winnerSharePercent, salesWindows = [] } = halfPot;
  const sectionStyle = [styles.section, { borderTopColor: theme.border }];

  return (
    <Card testID="half-pot-card" style={styles.card}>
      <View style={[layoutStyles.spread, styles.header]}>
        <Heading>{STRINGS.title}</Heading>
        <PhaseBadge halfPot={halfPot} />
      </View>
      <View>
        <AppText tabular variant="display">
          {formatDollars(totalCents)}
        </AppText>
        {winnerSharePercent !== undefined && (
          <AppText tabular variant="rowTitle" color="green">
            {STRINGS.formatShare(
              formatDollars(
                getWinnerShareCents(totalCents, winnerSharePercent),
              ),
              winnerSharePercent,
            )}
          </AppText>
        )}
        <AppText
          variant="caption"
          color={isOutdated ? 'orange' : 'textSecondary'}
        >
          {STRINGS.formatUpdated(formatTime(halfPot.updatedAt))}
          {isOutdated && ` · ${STRINGS.outdated}`}
        </AppText>
      </View>
      {isDrawn && halfPot.winningNumber !== undefined && (
        <WinningNumber halfPot={halfPot} />
      )}
      {!isDrawn && featuresByKind.has('halfPot') && (
        <ActionButton
          icon={faLocationDot}
          label={STRINGS.whereToBuy}
          onPress={() => showOnMap({ highlight: 'halfPot' })}
        />
      )}
      <View style={sectionStyle}>
        <FactRow
          label={STRINGS.salesOpen}
          value={formatTime(halfPot.salesOpenAt)}
        />
        <FactRow
          label={STRINGS.drawing}
          value={formatTime(halfPot.drawingAt)}
        />
      </View>
      {halfPot.rulesText !== '' && (
        <View style={sectionStyle}>
          <Heading level={3} variant="detailStrong">
            {STRINGS.rules}
          </Heading>
          <AppText variant="detail">{halfPot.rulesText}</AppText>
        </View>
      )}
      {!isDrawn && salesWindows.length > 0 && (
        <View style={sectionStyle}>
          <Heading level={3} variant="detailStrong">
            {STRINGS.salesHours}
          </Heading>
          {salesWindows.map((salesWindow, index) => (
            <FactRow
              key={index}
              label={formatZoned(
                salesWindow.startAt,
                bundle.timeZone,
                'EEE, MMM d',
              )}
              value={formatTimeRange(salesWindow, bundle.timeZone)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { rowGap: SPACING.sm },
  section: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  winner: { padding: SPACING.md, borderRadius: RADIUS.badge },
});
