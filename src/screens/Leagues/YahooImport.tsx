import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button/Button';
import EmptyState from '../../components/Feedback/EmptyState';
import QueryContent from '../../components/Feedback/QueryContent';
import { useToast } from '../../components/Feedback/useToast';
import ScrollContent from '../../components/Layout/ScrollContent';
import YahooAttribution from '../../components/League/YahooAttribution';
import { hasErrorCode } from '../../store/api/ApiError';
import {
  useSetYahooGrant,
  useStartYahooSignIn,
  useYahooLeagues,
} from '../../store/api/providersApi';
import ProviderLeagueList from './ProviderLeagueList';

interface YahooImportProps {
  isConnected: boolean;
}

export default function YahooImport({ isConnected }: YahooImportProps) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {isConnected ? (
        <YahooLeagues />
      ) : (
        <ConnectPrompt title={t('yahoo.connectTitle')} />
      )}
      <YahooAttribution provider="yahoo" />
    </ScrollContent>
  );
}

function ConnectPrompt({ title }: { title: string }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutate: startSignIn, isPending } = useStartYahooSignIn();
  return (
    <EmptyState
      icon={KeyRound}
      title={title}
      hint={t('yahoo.connectHint')}
      action={{
        label: t('yahoo.connect'),
        isPending,
        onPress: () => startSignIn(undefined, { onError: toast.showError }),
      }}
    />
  );
}

function YahooLeagues() {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useYahooLeagues();
  const { mutate: setYahooGrant, isPending } = useSetYahooGrant();

  if (hasErrorCode(query.error, 'yahoo_reconnect')) {
    return <ConnectPrompt title={t('yahoo.reconnectTitle')} />;
  }
  return (
    <>
      <QueryContent query={query} skeleton="row" isInline>
        {leagues => <ProviderLeagueList leagues={leagues} />}
      </QueryContent>
      <Button
        label={t('yahoo.disconnect')}
        variant="secondary"
        isCompact
        isPending={isPending}
        onPress={() => setYahooGrant(null, { onError: toast.showError })}
      />
    </>
  );
}
