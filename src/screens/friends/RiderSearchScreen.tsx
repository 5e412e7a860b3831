import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FriendsSignInGate } from './FriendsSignInGate';
import { RiderList } from './RiderList';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { Toolbar } from '../../components/layout/Toolbar';
import { StateCard } from '../../components/StateCard';
import { TextField } from '../../components/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRiderSearch } from '../../hooks/useRiders';

const SEARCH_DELAY_MS = 250;
/** The server's limit for `q`. */
const MAX_SEARCH_LENGTH = 60;

export function RiderSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  return (
    <StackScreen title={t('friends.search.title')}>
      <FriendsSignInGate>
        <Toolbar>
          <TextField
            label={t('friends.search.label')}
            placeholder={t('friends.search.placeholder')}
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
        </Toolbar>
        <KeyboardAvoidingView behavior="padding" style={styles.results}>
          {searchText === '' ? (
            <ScreenScrollView>
              <StateCard
                icon="search"
                title={t('friends.search.prompt')}
                message={t('friends.search.promptMessage')}
              />
            </ScreenScrollView>
          ) : (
            <SearchResults text={searchText} />
          )}
        </KeyboardAvoidingView>
      </FriendsSignInGate>
    </StackScreen>
  );
}

function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRiderSearch(text);
  return (
    <RiderList
      query={query}
      emptyState={
        <StateCard
          icon="user-slash"
          tone="textMuted"
          title={t('friends.search.empty')}
          message={t('friends.search.emptyMessage', { text })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
