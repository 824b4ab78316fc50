import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Feedback/useToast';
import { useServices } from '../runtime/RuntimeContext';
import { useSetYahooGrant } from '../store/api/providersApi';
import type { RouteParameters } from './routes';

const YAHOO_LINK = /^faircatch:\/\/yahoo\/?\?([^#]*)/;

/** Finishes Yahoo's sign-in when its deep link arrives, also at a cold start. */
export function useYahooLinks(
  navigation: NavigationContainerRef<RouteParameters>,
): void {
  const { t } = useTranslation();
  const { subscribeToLinks } = useServices();
  const toast = useToast();
  const { mutate: setYahooGrant } = useSetYahooGrant();

  useEffect(
    () =>
      subscribeToLinks(url => {
        const query = YAHOO_LINK.exec(url)?.[1];
        if (query === undefined) {
          return;
        }
        const parameters = new URLSearchParams(query);
        const code = parameters.get('code');
        const state = parameters.get('state');
        if (!code || !state) {
          toast.showProblem(t('yahoo.notConnected'));
          return;
        }
        setYahooGrant(
          { code, state },
          {
            onSuccess: () =>
              navigation.navigate('LeagueImport', { provider: 'yahoo' }),
            onError: toast.showError,
          },
        );
      }),
    [subscribeToLinks, setYahooGrant, navigation, toast, t],
  );
}
