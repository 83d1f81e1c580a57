import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { t } from '../../i18n';
import { controlStyles, themedInputProps } from './controlStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const SEARCH_DELAY_MS = 250;

interface Props {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch(search: string): void;
}

/** Keeps the typed text to itself, so that a keystroke renders nothing else. */
export function SearchField({ placeholder, onSearch }: Props) {
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  const changeText = (nextText: string) => {
    setText(nextText);
    scheduleSearch(nextText.trim());
  };

  return (
    <View style={[controlStyles.box, styles.box]}>
      <Icon glyph={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        {...themedInputProps}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoCorrect={false}
        maxLength={200}
        returnKeyType="search"
        style={controlStyles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('common.search.clear')}
          variant="plain"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingRight: 0 },
});
