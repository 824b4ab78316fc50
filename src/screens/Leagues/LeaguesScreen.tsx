import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Pill from '../../components/Button/Pill';
import EmptyState from '../../components/Feedback/EmptyState';
import OfflineBanner from '../../components/Feedback/OfflineBanner';
import QueryContent from '../../components/Feedback/QueryContent';
import List, { CardSeparator } from '../../components/Layout/List';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import DeleteLeagueDialog from '../../components/League/DeleteLeagueDialog';
import LeagueRow from '../../components/League/LeagueRow';
import YahooAttribution from '../../components/League/YahooAttribution';
import type { ScreenProps } from '../../navigation/routes';
import { useLeagues } from '../../store/api/leaguesApi';
import type { LeagueSummary } from '../../store/api/types';

export default function LeaguesScreen({ navigation }: ScreenProps<'Leagues'>) {
  const { t } = useTranslation();
  const query = useLeagues();
  const deleteDialog = useDisclosure();
  const [leagueToDelete, setLeagueToDelete] = useState<LeagueSummary>();
  const openImport = () => navigation.navigate('LeagueImport');

  return (
    <Screen>
      <ScreenHeader
        title={t('leagues.title')}
        subtitle={query.data?.length ? t('leagues.subtitle') : undefined}
      >
        <Pill
          label={t('leagues.import')}
          icon={Plus}
          tone="violet"
          onPress={openImport}
        />
      </ScreenHeader>
      <QueryContent query={query} skeleton="rows">
        {leagues => (
          <List
            data={leagues}
            keyExtractor={league => league.id}
            renderItem={({ item }) => (
              <LeagueRow
                key={item.id}
                league={item}
                onDelete={() => {
                  setLeagueToDelete(item);
                  deleteDialog.open();
                }}
              />
            )}
            onRefresh={query.refetch}
            ItemSeparatorComponent={CardSeparator}
            ListHeaderComponent={
              <OfflineBanner showsStoredData className="mb-3" />
            }
            ListFooterComponent={
              <YahooAttribution
                provider={leagues.map(league => league.provider)}
              />
            }
            ListEmptyComponent={
              <EmptyState
                icon={Trophy}
                tone="gold"
                title={t('leagues.emptyTitle')}
                hint={t('leagues.emptyHint')}
                action={{ label: t('home.importLeague'), onPress: openImport }}
              />
            }
          />
        )}
      </QueryContent>
      {leagueToDelete && (
        <DeleteLeagueDialog league={leagueToDelete} disclosure={deleteDialog} />
      )}
    </Screen>
  );
}
