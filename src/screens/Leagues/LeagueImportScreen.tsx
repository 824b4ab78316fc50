import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '../../components/Feedback/EmptyState';
import OfflineBanner from '../../components/Feedback/OfflineBanner';
import SegmentedControl from '../../components/Input/SegmentedControl';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';
import { useYahooStatus } from '../../store/api/providersApi';
import type { Provider } from '../../store/api/types';
import ImportForm from './ImportForm';
import YahooImport from './YahooImport';

const PROVIDERS: Provider[] = ['sleeper', 'fleaflicker', 'yahoo', 'manual'];

export default function LeagueImportScreen({
  navigation,
  route,
}: ScreenProps<'LeagueImport'>) {
  const { t } = useTranslation();
  const yahooStatus = useYahooStatus();
  const providers = PROVIDERS.filter(
    candidate => candidate !== 'yahoo' || yahooStatus?.isAvailable,
  );
  const provider =
    providers.find(candidate => candidate === route.params?.provider) ??
    'sleeper';

  return (
    <Screen>
      <ScreenHeader
        title={t('leagueImport.title')}
        subtitle={t('leagueImport.subtitle')}
      />
      <View className="gap-3 px-5 pb-4">
        <OfflineBanner />
        <SegmentedControl
          label={t('leagueImport.provider')}
          options={providers.map(value => ({
            value,
            label: t(
              value === 'manual' ? 'leagueImport.other' : `providers.${value}`,
            ),
          }))}
          value={provider}
          onChange={value => navigation.setParams({ provider: value })}
        />
      </View>
      {(provider === 'sleeper' || provider === 'fleaflicker') && (
        <ImportForm provider={provider} />
      )}
      {provider === 'yahoo' && (
        <YahooImport isConnected={Boolean(yahooStatus?.isConnected)} />
      )}
      {provider === 'manual' && (
        <ScrollContent>
          <EmptyState
            icon={PencilLine}
            title={t('leagueImport.manualTitle')}
            hint={t('leagueImport.manualHint')}
            action={{
              label: t('leagueImport.manualAction'),
              onPress: () => navigation.replace('ManualLeague'),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
