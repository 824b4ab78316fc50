import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import Pill from '../../components/Button/Pill';
import PillRow from '../../components/Layout/PillRow';
import { useOpenReport } from '../../components/Pro/useOpenReport';
import { useAppNavigation } from '../../navigation/routes';
import IdeaList from './IdeaList';
import type { TabProps } from './types';

const DIRECTIONS = ['outgoing', 'incoming'] as const;

export default function IdeasTab({ market, insights }: TabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openReport = useOpenReport();
  const { leagueId, status } = insights;
  return (
    <>
      {(status === 'ready' || status === 'no_ideas_found') && (
        <PillRow>
          {DIRECTIONS.map(direction => (
            <Pill
              key={direction}
              label={t(`ideas.${direction}`)}
              onPress={() =>
                navigation.navigate('IdeaAssetPicker', { leagueId, direction })
              }
            />
          ))}
          {status === 'ready' && (
            <Pill
              label={t('reports.buttons.ideas')}
              icon={Sparkles}
              tone="gold"
              onPress={() => openReport({ kind: 'ideas', leagueId })}
            />
          )}
        </PillRow>
      )}
      <IdeaList market={market} result={insights} />
    </>
  );
}
