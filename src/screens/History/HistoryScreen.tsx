import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TextButton from '../../components/Button/TextButton';
import EmptyState from '../../components/Feedback/EmptyState';
import OfflineBanner from '../../components/Feedback/OfflineBanner';
import QueryContent from '../../components/Feedback/QueryContent';
import Skeleton from '../../components/Feedback/Skeleton';
import { useToast } from '../../components/Feedback/useToast';
import List, { CardSeparator } from '../../components/Layout/List';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import YahooAttribution from '../../components/League/YahooAttribution';
import SavedTradeRow from '../../components/Trade/SavedTradeRow';
import type { ScreenProps } from '../../navigation/routes';
import { useDeleteTrade, useSavedTrades } from '../../store/api/tradesApi';

export default function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const history = useSavedTrades();
  const { mutateAsync: deleteTrade } = useDeleteTrade();

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetching) {
      history.fetchNextPage();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('history.title')}
        subtitle={history.data?.length ? t('history.subtitle') : undefined}
      />
      <QueryContent query={history} skeleton="rows">
        {trades => (
          <List
            data={trades}
            keyExtractor={trade => trade.id}
            renderItem={({ item }) => (
              // The key keeps a recycled row from staying swiped open.
              <SavedTradeRow
                key={item.id}
                trade={item}
                onDelete={() =>
                  deleteTrade(item.id).then(
                    () => toast.showSuccess(t('history.deleted')),
                    toast.showError,
                  )
                }
              />
            )}
            onRefresh={history.refetch}
            onEndReached={loadNextPage}
            ItemSeparatorComponent={CardSeparator}
            ListHeaderComponent={
              <OfflineBanner showsStoredData className="mb-3" />
            }
            ListFooterComponent={
              <View className="mt-2.5">
                {history.isFetchingNextPage && <Skeleton shape="row" />}
                {history.isFetchNextPageError && (
                  <TextButton
                    label={t('history.loadOlder')}
                    onPress={loadNextPage}
                  />
                )}
                <YahooAttribution
                  provider={trades.map(trade => trade.leagueProvider)}
                />
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon={History}
                title={t('history.emptyTitle')}
                hint={t('history.emptyHint')}
                action={{
                  label: t('builder.title'),
                  onPress: () =>
                    navigation.navigate('TradeBuilder', undefined, {
                      pop: true,
                    }),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
