import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/Button/IconButton';
import ConfirmDialog from '../../components/Feedback/ConfirmDialog';
import QueryContent from '../../components/Feedback/QueryContent';
import Screen from '../../components/Layout/Screen';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import { useDisclosure } from '../../components/Layout/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../store';
import {
  assetsCleared,
  selectDraft,
  selectSport,
} from '../../store/slices/builderSlice';
import { useDraft } from '../../trade/useDraft';
import BuilderContent from './BuilderContent';

export default function TradeBuilderScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sport = useAppSelector(selectSport);
  const hasAssets = useAppSelector(selectDraft).assets.length > 0;
  const draft = useDraft();
  const resetDialog = useDisclosure();

  return (
    <Screen>
      <ScreenHeader
        title={t('builder.title')}
        subtitle={draft.data?.market.league?.name ?? sport}
      >
        {hasAssets && (
          <IconButton
            icon={RotateCcw}
            label={t('builder.startOver')}
            onPress={resetDialog.open}
          />
        )}
      </ScreenHeader>
      <QueryContent
        query={draft}
        skeleton="builder"
        offlineHint={t('players.offlineHint')}
      >
        {data => <BuilderContent draft={data} />}
      </QueryContent>
      <ConfirmDialog
        disclosure={resetDialog}
        title={t('builder.startOverTitle')}
        body={t('builder.startOverBody')}
        confirmLabel={t('builder.clear')}
        onConfirm={() => dispatch(assetsCleared())}
      />
    </Screen>
  );
}
