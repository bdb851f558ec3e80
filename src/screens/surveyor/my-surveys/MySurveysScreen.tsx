import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { ListBody } from '@/components/layout/ScreenBody';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Stack } from '@/components/ui/Stack';
import { NoMatchView } from '@/components/ui/StateViews';
import { groupSurveysByTab, matchesSearch, type SurveyTab } from '@/domain/surveyTabs';
import { useLocalSurveys } from '@/hooks/surveyor/deviceQueries';
import { useManualSync } from '@/hooks/surveyor/useManualSync';
import type { SurveyorStackParams, SurveyorTabParams } from '@/screens/routes';
import { tones } from '@/theme/tokens';

import { DownloadProgress } from './components/DownloadProgress';
import { EmptyTab } from './components/EmptyTab';
import { Greeting } from './components/Greeting';
import { StatusTabs } from './components/StatusTabs';
import { SurveyCard } from './components/SurveyCard';

type MySurveysScreenProps = CompositeScreenProps<
  BottomTabScreenProps<SurveyorTabParams, 'MySurveys'>,
  NativeStackScreenProps<SurveyorStackParams>
>;

export function MySurveysScreen({ navigation }: MySurveysScreenProps): ReactElement {
  const surveysQuery = useLocalSurveys();
  const sync = useManualSync();
  const [activeTab, setActiveTab] = useState<SurveyTab>('toDo');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  const surveysByTab = useMemo(
    () => groupSurveysByTab(surveysQuery.data ?? []),
    [surveysQuery.data],
  );
  const allSurveys = Object.values(surveysByTab).flat();
  const listedSurveys = isSearching
    ? allSurveys.filter((survey) => matchesSearch(survey, searchText))
    : surveysByTab[activeTab];
  const openSurvey = useCallback(
    (surveyId: string) => navigation.navigate('SurveyOverview', { surveyId }),
    [navigation],
  );

  const listHeader = isSearching ? (
    <SearchField
      autoFocus
      label="Search by address, postcode or reference"
      placeholder="Address, postcode or reference"
      value={searchText}
      onChangeText={setSearchText}
    />
  ) : (
    <Stack>
      <Greeting surveys={allSurveys} />
      <StatusTabs surveysByTab={surveysByTab} activeTab={activeTab} onSelect={setActiveTab} />
      <DownloadProgress />
    </Stack>
  );
  const emptyView = searchText ? (
    <NoMatchView
      searchText={searchText}
      clearLabel="Show all surveys"
      onClear={() => setSearchText(null)}
    />
  ) : (
    <EmptyTab tab={activeTab} sync={sync} />
  );

  return (
    <ScreenFrame
      title="My surveys"
      trailing={
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={isSearching ? 'Close search' : 'Search surveys'}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
    >
      <ListBody
        data={listedSurveys}
        keyExtractor={(survey) => survey.id}
        renderItem={({ item }) => <SurveyCard survey={item} onOpen={openSurvey} />}
        keyboardDismissMode="on-drag"
        refreshControl={
          <RefreshControl
            refreshing={sync.isSyncing}
            onRefresh={sync.startSync}
            colors={[tones.primary.main]}
          />
        }
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<QueryView query={surveysQuery}>{() => emptyView}</QueryView>}
      />
    </ScreenFrame>
  );
}
