import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Calendar } from 'react-native-calendars';
import type { LocalDate } from '../../../domain/WallClock';
import { calendarTheme } from './calendarTheme';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  value: LocalDate;
  min?: LocalDate;
  onSelect(date: LocalDate): void;
  onClose(): void;
}

function renderArrow(direction: 'left' | 'right') {
  return (
    <Icon
      glyph={direction === 'left' ? ChevronLeft : ChevronRight}
      color="gold"
      size={24}
    />
  );
}

export function DateSheet({ title, value, min, onSelect, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      {close => (
        <Calendar
          testID="datePicker"
          current={value}
          minDate={min}
          firstDay={1}
          enableSwipeMonths
          hideExtraDays
          markedDates={{ [value]: { selected: true } }}
          renderArrow={renderArrow}
          theme={calendarTheme}
          onDayPress={day => {
            onSelect(day.dateString);
            close();
          }}
        />
      )}
    </Sheet>
  );
}
