import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';

import { submitSearchText, typeSearchText, useBrowseStore } from './browseStore';
import { FilterButton } from './FilterButton';
import { RecentSearches } from './RecentSearches';
import { addRecentSearch, useRecentSearchStore } from './recentSearchStore';

interface SearchAreaProps {
  /** The results. As children, they do not render again for a keystroke. */
  children: ReactNode;
}

/** The search field, and below it the results or the recent searches that cover them. */
export function SearchArea({ children }: SearchAreaProps): ReactElement {
  const { t } = useTranslation(['browse', 'common']);
  const inputRef = useRef<TextInput>(null);
  const searchText = useBrowseStore((state) => state.searchText);
  const recentSearches = useRecentSearchStore((state) => state.searches);
  const [isSearching, setIsSearching] = useState(false);
  const showsRecentSearches = isSearching && searchText === '' && recentSearches.length > 0;

  const submitSearch = (text: string): void => {
    inputRef.current?.blur();
    setIsSearching(false);
    submitSearchText(text);
    addRecentSearch(text);
  };

  // Results appear while typing, so most searches end by leaving the field instead of submitting.
  const handleBlur = (): void => {
    addRecentSearch(searchText);
    if (!showsRecentSearches) setIsSearching(false);
  };

  // Android's back button ends the search before it leaves the app.
  const isSearchOpen = showsRecentSearches || searchText !== '';
  useFocusEffect(
    useCallback(() => {
      if (!isSearchOpen) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        inputRef.current?.blur();
        setIsSearching(false);
        submitSearchText('');
        return true;
      });
      return () => subscription.remove();
    }, [isSearchOpen]),
  );

  return (
    <>
      <View className="flex-row items-center gap-2 px-4">
        <SearchField
          ref={inputRef}
          placeholder={t('search')}
          value={searchText}
          onChangeText={typeSearchText}
          onFocus={() => setIsSearching(true)}
          onBlur={handleBlur}
          onSubmitEditing={() => submitSearch(searchText)}
          className="flex-1"
        />
        {showsRecentSearches ? (
          <Button
            label={t('common:cancel')}
            variant="plain"
            size="small"
            onPress={() => submitSearch('')}
          />
        ) : (
          <FilterButton />
        )}
      </View>
      <View className="flex-1">
        <View aria-hidden={showsRecentSearches} className="flex-1">
          {children}
        </View>
        {showsRecentSearches && (
          <RecentSearches searches={recentSearches} onSelect={submitSearch} />
        )}
      </View>
    </>
  );
}
