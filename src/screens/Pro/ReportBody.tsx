import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button/Button';
import Badge from '../../components/Feedback/Badge';
import Banner from '../../components/Feedback/Banner';
import Card from '../../components/Layout/Card';
import HeroCard from '../../components/Layout/HeroCard';
import YahooAttribution from '../../components/League/YahooAttribution';
import AppText from '../../components/Text/AppText';
import { formatDate } from '../../i18n/formatDate';
import { useLeagueMarket } from '../../market/useLeagueMarket';
import type { AiRequest, Schemas } from '../../store/api/types';
import ReportItem from './ReportItem';

interface ReportBodyProps {
  aiRequest: AiRequest;
  report: Schemas['Report'];
  isRewriting: boolean;
  onRewrite: () => void;
}

export default function ReportBody({
  aiRequest: { kind, leagueId, hasLeagueChanged, createdAt },
  report,
  isRewriting,
  onRewrite,
}: ReportBodyProps) {
  const { t } = useTranslation();
  const market = useLeagueMarket(leagueId).data;
  return (
    <View className="gap-3" testID="report">
      {hasLeagueChanged && (
        <Banner icon={Clock} message={t('reports.outdated')} />
      )}
      <HeroCard>
        <Badge label={t('paywall.badge')} tone="gold" className="self-start" />
        <AppText role="heading" variant="headlineSmall">
          {report.headline}
        </AppText>
      </HeroCard>
      {report.sections.map((section, sectionIndex) => (
        <Card key={sectionIndex} title={section.title}>
          {section.paragraphs.map((paragraph, index) => (
            <AppText key={index} selectable>
              {paragraph}
            </AppText>
          ))}
          {section.items.map((item, index) => (
            <ReportItem key={index} item={item} market={market} />
          ))}
        </Card>
      ))}
      <AppText variant="caption" tone="secondary" className="text-center">
        {t(`reports.writers.${report.writer}`, { date: formatDate(createdAt) })}
      </AppText>
      {(hasLeagueChanged || kind !== 'breakdown') && (
        <Button
          label={t('reports.rewrite')}
          variant="gold"
          isCompact
          isPending={isRewriting}
          onPress={onRewrite}
        />
      )}
      <YahooAttribution provider={market?.league.provider} />
    </View>
  );
}
