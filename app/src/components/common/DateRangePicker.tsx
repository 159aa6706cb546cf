import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useBranchFormat} from '../../hooks/useBranchFormat';
import {DATE_PRESETS, type DatePreset, getPresetRange} from '../../utils/datePresets';
import {type DateRange, formatDateRange} from '../../utils/formatDate';
import {SPACING} from '../../utils/theme';
import {Button, Chip, Sheet} from '../ui';
import {RangeCalendar} from './RangeCalendar';

const ALL_DATES_LABEL = 'All dates';
const PRESETS = Object.keys(DATE_PRESETS) as DatePreset[];

interface DateRangePickerProps {
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  /** Offers "All dates". */
  onClear?: () => void;
  /** The branch whose time zone defines today; the active branch by default. */
  branchId?: string;
}

/** A chip that names the range, and opens a sheet of presets and a calendar. */
export function DateRangePicker({value, onChange, onClear, branchId}: DateRangePickerProps) {
  const today = useBranchFormat(branchId).getToday();
  const [isOpen, setIsOpen] = useState(false);
  const [draftRange, setDraftRange] = useState<DateRange | null>(null);
  // Two presets can give the same range, as this month and this year do in January.
  const [lastPreset, setLastPreset] = useState<DatePreset>('today');
  const selectedPreset = [lastPreset, ...PRESETS].find(preset => {
    const {from, to} = getPresetRange(preset, today);
    return from === value?.from && to === value.to;
  });
  const rangeLabel = value ? formatDateRange(value) : ALL_DATES_LABEL;
  const label = selectedPreset ? DATE_PRESETS[selectedPreset].label : rangeLabel;

  function closeSheet() {
    setIsOpen(false);
    setDraftRange(null);
  }

  function applyRange(range: DateRange | null) {
    closeSheet();
    if (range) {
      onChange(range);
    } else {
      onClear?.();
    }
  }

  return (
    <>
      <Chip
        icon="calendar-today"
        label={label}
        aria-label={`Dates: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Dates"
        isVisible={isOpen}
        onClose={closeSheet}
        footer={
          <Button
            label={
              draftRange ? `Show ${formatDateRange(draftRange)}` : 'Tap the first and last day'
            }
            disabled={!draftRange}
            onPress={() => applyRange(draftRange)}
          />
        }>
        <View role="radiogroup" aria-label="Period" style={styles.presets}>
          {onClear && (
            <Chip
              role="radio"
              label={ALL_DATES_LABEL}
              isSelected={!draftRange && !value}
              onPress={() => applyRange(null)}
            />
          )}
          {PRESETS.map(preset => (
            <Chip
              key={preset}
              role="radio"
              label={DATE_PRESETS[preset].label}
              isSelected={!draftRange && preset === selectedPreset}
              onPress={() => {
                setLastPreset(preset);
                applyRange(getPresetRange(preset, today));
              }}
            />
          ))}
        </View>
        <RangeCalendar range={draftRange ?? value} today={today} onChange={setDraftRange} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
