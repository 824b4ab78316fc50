import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Feedback/useToast';
import { useServices } from '../runtime/RuntimeContext';
import { useSetYahooGrant } from '../store/api/providersApi';
import type { Schemas } from '../store/api/types';
import type { RouteParameters } from './routes';

const YAHOO_LINK = /^faircatch:\/\/yahoo\/?\?([^#]*)/;

function parseGrant(query: string): Schemas['YahooGrant'] | null {
  try {
    const parameters = new URLSearchParams(query);
    const code = parameters.get('code');
    const state = parameters.get('state');
    return code && state ? { code, state } : null;
  } catch {
    // React Native's URLSearchParams throws on a malformed percent escape.
    return null;
  }
}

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
        const grant = parseGrant(query);
        if (!grant) {
          toast.showProblem(t('yahoo.notConnected'));
          return;
        }
        setYahooGrant(grant, {
          onSuccess: () =>
            navigation.navigate('LeagueImport', { provider: 'yahoo' }),
          onError: toast.showError,
        });
      }),
    [subscribeToLinks, setYahooGrant, navigation, toast, t],
  );
}
