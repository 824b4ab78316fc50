import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import SportControl from '../../components/Input/SportControl';
import HeroCard from '../../components/Layout/HeroCard';
import StaleValuesBanner from '../../components/Player/StaleValuesBanner';
import AppText from '../../components/Text/AppText';
import Headline from '../../components/Text/Headline';
import { formatDate, formatTime, isSameDay } from '../../i18n/formatDate';
import { useAppNavigation } from '../../navigation/routes';
import { useIsOnline } from '../../runtime/RuntimeContext';
import { useAppDispatch, useAppSelector } from '../../store';
import { usePlayers } from '../../store/api/playersApi';
import {
  selectDraft,
  selectSport,
  sportSelected,
} from '../../store/slices/builderSlice';
import { createEmptyDraft } from '../../trade/draft';
import { useOpenInBuilder } from '../../trade/useOpenInBuilder';

export default function HomeHero() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openInBuilder = useOpenInBuilder();
  const isOnline = useIsOnline();
  const sport = useAppSelector(selectSport);
  const draft = useAppSelector(selectDraft);
  const players = usePlayers(sport);
  const updatedAt = players.data?.updatedAt ?? null;
  const hasDraft = draft.assets.length > 0;

  function describeValues(): string {
    if (updatedAt) {
      return isSameDay(updatedAt, new Date())
        ? t('home.valuesUpdatedToday', { time: formatTime(updatedAt) })
        : t('home.valuesUpdated', { when: formatDate(updatedAt) });
    }
    if (players.data) {
      return t(`players.unavailableTitle.${sport}`);
    }
    if (!isOnline) {
      return t('home.valuesOffline');
    }
    return players.error ? t('home.valuesFailed') : t('home.valuesLoading');
  }

  return (
    <>
      <HeroCard>
        <View className="w-36">
          <SportControl
            sport={sport}
            onChange={newSport => dispatch(sportSelected(newSport))}
          />
        </View>
        <View className="gap-1">
          <Headline
            lead={t('home.headline')}
            accent={t('home.headlineAccent')}
            isAccentOnOwnLine
          />
          <AppText variant="caption" tone="secondary">
            {describeValues()}
          </AppText>
        </View>
        {hasDraft && (
          <Button
            label={t('home.continueTrade')}
            icon={ArrowLeftRight}
            onPress={() => navigation.navigate('TradeBuilder')}
          />
        )}
        <Button
          label={t('home.newTrade')}
          icon={hasDraft ? undefined : ArrowLeftRight}
          variant={hasDraft ? 'violet' : 'primary'}
          onPress={() => openInBuilder(sport, createEmptyDraft(draft.format))}
        />
      </HeroCard>
      <StaleValuesBanner updatedAt={updatedAt} />
    </>
  );
}
