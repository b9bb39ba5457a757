import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RulesGate } from '@/components/downloads/RulesGate';
import { StackScreen, useGutter } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';

import { SEARCH_LABEL } from './SearchLauncher';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const params = useLocalSearchParams<{ for?: string; query?: string | string[] }>();
  const [text, setText] = useState(String(params.query ?? ''));
  // The field shows each keystroke at once, and the list follows.
  const query = useDeferredValue(text.trim());

  return (
    <StackScreen title="Search" scrollable={false}>
      <View style={{ paddingHorizontal: useGutter(), paddingBottom: spacing.xs }}>
        <SearchField
          label={SEARCH_LABEL}
          value={text}
          onChangeText={setText}
          autoFocus={params.query === undefined}
        />
      </View>
      <RulesGate>
        <SearchResults query={query} target={params.for === 'map' ? 'map' : 'regulations'} />
      </RulesGate>
    </StackScreen>
  );
}
