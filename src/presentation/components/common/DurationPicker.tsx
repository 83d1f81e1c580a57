import { useState } from 'react';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/timeText';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { FieldFrame } from './FieldFrame';
import { Grid, GridCell } from './GridCell';
import { Sheet } from './Sheet';

const COMMON_DURATIONS_MIN = [60, 120, 180, 240, 360];
const ALL_DURATIONS_MIN = [
  15, 30, 45, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330, 360, 420, 480,
  540, 600, 660, 720,
];

interface Props {
  value: number;
  onChange(durationMin: number): void;
}

export function DurationPicker({ value, onChange }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOther = !COMMON_DURATIONS_MIN.includes(value);
  const label = t('common.time.duration');

  return (
    <FieldFrame label={label}>
      <ChipRow role="radiogroup" aria-label={label}>
        {COMMON_DURATIONS_MIN.map(durationMin => (
          <Chip
            key={durationMin}
            role="radio"
            label={formatDuration(durationMin)}
            isSelected={durationMin === value}
            onPress={() => onChange(durationMin)}
          />
        ))}
        <Chip
          role="radio"
          label={
            isOther ? formatDuration(value) : t('common.time.otherDuration')
          }
          isSelected={isOther}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          {close => (
            <Grid>
              {ALL_DURATIONS_MIN.map(durationMin => (
                <GridCell
                  key={durationMin}
                  role="radio"
                  label={formatDuration(durationMin)}
                  isSelected={durationMin === value}
                  onPress={() => {
                    onChange(durationMin);
                    close();
                  }}
                />
              ))}
            </Grid>
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}
