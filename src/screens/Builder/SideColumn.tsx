import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useDisclosure } from '../../components/Layout/useDisclosure';
import AppText from '../../components/Text/AppText';
import { formatValue } from '../../i18n/formatNumber';
import { useAppNavigation } from '../../navigation/routes';
import { colors } from '../../theme/tokens';
import type { ResolvedDraft, ResolvedSide } from '../../trade/resolveDraft';
import AssetTile from './AssetTile';
import SideSheet from './SideSheet';

interface SideColumnProps {
  draft: ResolvedDraft;
  side: ResolvedSide;
}

export default function SideColumn({ draft, side }: SideColumnProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const { teamKey, label, isMyTeam, assets } = side;
  const total = assets.reduce((sum, asset) => sum + asset.adjustedValue, 0);
  const surfaceClass = isMyTeam
    ? 'border-action/70 bg-action/10'
    : 'border-divider bg-card';

  return (
    <View
      testID="side-column"
      className={`grow gap-2 rounded-3xl border p-2 ${surfaceClass}`}
    >
      <Pressable
        role="button"
        aria-label={t('builder.editTeam', { team: label })}
        onPress={sheet.open}
        className="min-h-11 justify-center px-1.5 pt-1 active:opacity-60"
      >
        <View className="flex-row items-center gap-1">
          <AppText
            variant="strong"
            tone={isMyTeam ? 'gold' : 'primary'}
            numberOfLines={1}
            className="shrink"
          >
            {label}
          </AppText>
          <View>
            <ChevronDown size={14} color={colors.secondary} />
          </View>
        </View>
        <AppText variant="caption" tone="secondary">
          {assets.length > 0
            ? t('builder.gives', { value: formatValue(total) })
            : t('builder.givesNothing')}
        </AppText>
      </Pressable>
      {assets.map(asset => (
        <AssetTile key={asset.playerId} draft={draft} asset={asset} />
      ))}
      <Pressable
        role="button"
        aria-label={t('builder.addPlayersFor', { team: label })}
        onPress={() => navigation.navigate('PlayerSearch', { teamKey })}
        className={`flex-row items-center justify-center gap-1 rounded-2xl border border-dashed border-secondary/40 px-1 active:opacity-60 ${
          assets.length > 0 ? 'min-h-12' : 'min-h-24'
        }`}
      >
        <Plus size={16} color={colors.violet} />
        <AppText variant="label" tone="violet" className="shrink">
          {t('builder.addPlayers')}
        </AppText>
      </Pressable>
      <SideSheet draft={draft} side={side} disclosure={sheet} />
    </View>
  );
}
