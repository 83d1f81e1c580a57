import { useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import {
  countTabRequests,
  REQUEST_TABS,
  type RequestTab,
} from '../../../domain/requestTabs';
import type { Schema } from '../../../domain/schema';
import { t } from '../../i18n';
import { Chip } from '../common/Chip';
import { ChipScroller } from './ChipScroller';

/** How much of the preceding tabs stays visible to the left of the selected one. */
const SELECTED_TAB_INSET = 110;

interface Props {
  value: RequestTab;
  counts: Schema<'RequestCounts'> | undefined;
  onChange(tab: RequestTab): void;
}

function formatTabLabel(tab: RequestTab, count: number): string {
  const name =
    tab === 'closed'
      ? t('requests.list.closedTab')
      : t(`common.requestStatus.${tab}`);
  return count > 0 ? `${name} ${count}` : name;
}

export function StatusTabs({ value, counts, onChange }: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<RequestTab, number>>>(
    {},
  );
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_TAB_INSET),
    });
  }, [selectedOffset]);

  return (
    <ChipScroller ref={scrollRef} role="tablist">
      {REQUEST_TABS.map(tab => (
        <View
          key={tab}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(current => ({ ...current, [tab]: layout.x }))
          }
        >
          <Chip
            role="tab"
            label={formatTabLabel(
              tab,
              counts ? countTabRequests(counts, tab) : 0,
            )}
            isSelected={tab === value}
            onPress={() => onChange(tab)}
          />
        </View>
      ))}
    </ChipScroller>
  );
}
