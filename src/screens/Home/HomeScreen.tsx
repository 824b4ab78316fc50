import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../components/Button/IconButton';
import Logo from '../../components/Layout/Logo';
import Screen from '../../components/Layout/Screen';
import ScrollContent from '../../components/Layout/ScrollContent';
import AppText from '../../components/Text/AppText';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import HomeHero from './HomeHero';
import SavedSections from './SavedSections';

export default function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  return (
    <Screen>
      <View className="flex-row items-center gap-2 px-5 pb-3 pt-2.5">
        <Logo size={36} />
        <AppText
          role="heading"
          variant="headlineSmall"
          allowFontScaling={false}
          className="flex-1"
        >
          {t('common.appName')}
        </AppText>
        <IconButton
          icon={Search}
          label={t('rankings.title')}
          onPress={() => navigation.navigate('Rankings')}
        />
        <IconButton
          icon={UserRound}
          label={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      </View>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <HomeHero />
        <SavedSections />
      </ScrollContent>
    </Screen>
  );
}
