import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { RankedAsset } from '../../valuation/rankAssets';
import IconButton from '../Button/IconButton';

interface PlayerCardButtonProps {
  asset: RankedAsset;
  onPress: (asset: RankedAsset) => void;
}

export default function PlayerCardButton({
  asset,
  onPress,
}: PlayerCardButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Info}
      label={t('players.openCard', { name: asset.player.name })}
      variant="plain"
      onPress={() => onPress(asset)}
      className="-mr-3"
    />
  );
}
