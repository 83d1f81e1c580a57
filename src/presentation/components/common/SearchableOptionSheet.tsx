import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { foldText } from '../../../domain/textFolding';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { NoResultsState } from './NoResultsState';
import { OptionRow } from './OptionRow';
import type { Option, OptionSheetProps } from './OptionSheet';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface Props<Value> extends OptionSheetProps<Value> {
  searchPlaceholder?: string;
}

function getOptionText({ label, description = '' }: Option<unknown>): string {
  return `${label} ${description}`;
}

/** A sheet in which one of hundreds of options is chosen. The current one is listed first. */
export function SearchableOptionSheet<Value>({
  title,
  options,
  value,
  searchPlaceholder = t('settings.search'),
  onSelect,
  onClose,
}: Props<Value>) {
  const [search, setSearch] = useState('');
  // Ordering by the initial value keeps the rows in position while the sheet closes.
  const [initialValue] = useState(value);

  const matchingOptions = useMemo(() => {
    const foldedSearch = foldText(search);
    const matches = options.filter(option =>
      foldText(getOptionText(option)).includes(foldedSearch),
    );
    return [
      ...matches.filter(option => option.value === initialValue),
      ...matches.filter(option => option.value !== initialValue),
    ];
  }, [options, search, initialValue]);

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      {close => (
        <View style={styles.content}>
          <SearchField placeholder={searchPlaceholder} onSearch={setSearch} />
          <FlatList
            role="radiogroup"
            aria-label={title}
            data={matchingOptions}
            keyExtractor={getOptionText}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            initialNumToRender={14}
            ListEmptyComponent={<NoResultsState search={search} />}
            renderItem={({ item: option }) => (
              <OptionRow
                label={option.label}
                description={option.description}
                isSelected={option.value === value}
                onPress={() => {
                  onSelect(option.value);
                  close();
                }}
              />
            )}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
