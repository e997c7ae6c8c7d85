import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Segments } from '../../components';
import { SCHEDULE_STRINGS } from '../../constants';
import { formatDayNumber } from '../../domain';

interface DayStripProps {
  dayNumbers: number[];
  selectedDay: number;
  onSelect: (dayNumber: number) => void;
}

/** Scrolls sideways to keep the selected day in view. */
export function DayStrip({
  dayNumbers,
  selectedDay,
  onSelect,
}: DayStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedCenter =
    ((dayNumbers.indexOf(selectedDay) + 0.5) / dayNumbers.length) *
    contentWidth;
  const offset = Math.max(0, selectedCenter - viewportWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: false });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={width => setContentWidth(width)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Segments
        label={SCHEDULE_STRINGS.days}
        options={dayNumbers.map(value => ({
          value,
          label: formatDayNumber(value, 'EEE d'),
        }))}
        value={selectedDay}
        onChange={onSelect}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, flexDirection: 'column' },
});
