import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../components/Button/Button';
import FormField from '../../components/Input/FormField';
import SportControl from '../../components/Input/SportControl';
import Footer from '../../components/Layout/Footer';
import ScrollContent from '../../components/Layout/ScrollContent';
import AppText from '../../components/Text/AppText';
import { t as translate } from '../../i18n';
import { describeError } from '../../i18n/formatText';
import { useAppSelector } from '../../store';
import { hasErrorCode } from '../../store/api/ApiError';
import { useImportLeague } from '../../store/api/leaguesApi';
import { useFindSleeperLeagues } from '../../store/api/providersApi';
import { selectSport } from '../../store/slices/builderSlice';
import ProviderLeagueList from './ProviderLeagueList';
import { useOpenNewLeague } from './useOpenNewLeague';

const MAX_REFERENCE_LENGTH = 300;
// A league ID has only digits, and a link has a slash.
const USERNAME = /^[^/]*[^\d\s/][^/]*$/;

const formSchema = z.object({
  reference: z.string().trim().min(1, translate('leagueImport.required')),
});

interface ImportFormProps {
  provider: 'sleeper' | 'fleaflicker';
}

export default function ImportForm({ provider }: ImportFormProps) {
  const { t } = useTranslation();
  const openNewLeague = useOpenNewLeague();
  const importLeague = useImportLeague();
  const findLeagues = useFindSleeperLeagues();
  const [sport, setSport] = useState(useAppSelector(selectSport));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reference: '' },
  });
  const typedText = useWatch({ control, name: 'reference' });
  const isSleeper = provider === 'sleeper';
  const isUsername = isSleeper && USERNAME.test(typedText);
  const request = isUsername ? findLeagues : importLeague;

  const isUnknownUser =
    isUsername && hasErrorCode(request.error, 'league_not_found');

  const submit = handleSubmit(({ reference }) =>
    isUsername
      ? findLeagues.mutate(reference)
      : importLeague.mutate(
          { provider, externalId: reference, sport: isSleeper ? 'NFL' : sport },
          { onSuccess: openNewLeague },
        ),
  );

  return (
    <>
      <ScrollContent>
        {!isSleeper && <SportControl sport={sport} onChange={setSport} />}
        <FormField
          control={control}
          name="reference"
          label={t(`leagueImport.labels.${provider}`)}
          placeholder={t(`leagueImport.placeholders.${provider}`)}
          error={
            isUnknownUser
              ? t('leagueImport.unknownUser')
              : request.error && describeError(request.error)
          }
          icon={Link}
          autoCapitalize="none"
          maxLength={MAX_REFERENCE_LENGTH}
          returnKeyType="go"
          onChange={() => request.error && request.reset()}
          onSubmitEditing={() => submit()}
        />
        {isUsername && findLeagues.data ? (
          <ProviderLeagueList leagues={findLeagues.data} />
        ) : (
          <AppText variant="caption" tone="secondary">
            {t(`leagueImport.hints.${provider}`)}
          </AppText>
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={t(
            isUsername ? 'leagueImport.findLeagues' : 'leagueImport.submit',
          )}
          isPending={request.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
