import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../components/Button/Button';
import DiscardGuard from '../../components/Feedback/DiscardGuard';
import { useToast } from '../../components/Feedback/useToast';
import FormField from '../../components/Input/FormField';
import { MAX_NAME_LENGTH, nameSchema } from '../../components/Input/NameForm';
import SportControl from '../../components/Input/SportControl';
import Card from '../../components/Layout/Card';
import Footer from '../../components/Layout/Footer';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScrollContent from '../../components/Layout/ScrollContent';
import AppText from '../../components/Text/AppText';
import FormatControls from '../../components/Trade/FormatControls';
import { t as translate } from '../../i18n';
import { useAppSelector } from '../../store';
import { useCreateLeague } from '../../store/api/leaguesApi';
import { selectDraft, selectSport } from '../../store/slices/builderSlice';
import { MIN_TEAM_COUNT } from '../../valuation/tradeProblem';
import { useOpenNewLeague } from './useOpenNewLeague';

function splitNames(text: string): string[] {
  return text
    .split(/[,\n]/)
    .map(name => name.trim())
    .filter(Boolean);
}

const formSchema = z.object({
  name: nameSchema,
  teamNames: z
    .string()
    .refine(
      text => splitNames(text).length >= MIN_TEAM_COUNT,
      translate('errors.too_few_teams'),
    )
    .refine(
      text => splitNames(text).every(name => name.length <= MAX_NAME_LENGTH),
      translate('manualLeague.teamNameTooLong', { count: MAX_NAME_LENGTH }),
    ),
});

export default function ManualLeagueScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const openNewLeague = useOpenNewLeague();
  const createLeague = useCreateLeague();
  const [sport, setSport] = useState(useAppSelector(selectSport));
  const [format, setFormat] = useState(useAppSelector(selectDraft).format);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', teamNames: '' },
  });
  const submit = handleSubmit(({ name, teamNames }) =>
    createLeague.mutate(
      { name, sport, format, teamNames: splitNames(teamNames) },
      { onSuccess: openNewLeague, onError: toast.showError },
    ),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('manualLeague.title')}
        subtitle={t('manualLeague.subtitle')}
      />
      <ScrollContent>
        <FormField
          control={control}
          name="name"
          label={t('manualLeague.name')}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <FormField
          control={control}
          name="teamNames"
          label={t('manualLeague.teamNames')}
          placeholder={t('manualLeague.teamNamesPlaceholder')}
          autoCapitalize="words"
          multiline
        />
        <AppText variant="caption" tone="secondary">
          {t('manualLeague.teamNamesHint')}
        </AppText>
        <Card label={t('format.title')}>
          <SportControl sport={sport} onChange={setSport} />
          <FormatControls
            sport={sport}
            format={format}
            onChange={changes => setFormat({ ...format, ...changes })}
          />
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          label={t('manualLeague.create')}
          isPending={createLeague.isPending}
          onPress={submit}
        />
      </Footer>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}
